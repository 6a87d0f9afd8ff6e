import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconRowProps {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** A round icon beside a title and a line of explanation. */
export function IconRow({ icon, title, body }: IconRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} color="onPrimaryContainer" />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    icon: {
      padding: 10,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
    text: { flex: 1, gap: 2 },
  }),
);
