import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconPillProps {
  icon: LucideIcon;
  label: string;
}

/** A label with an icon, on a tinted pill. It is not a control. */
export function IconPill({ icon, label }: IconPillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon icon={icon} color="onPrimaryContainer" size={16} />
      <AppText variant="captionStrong" color="onPrimaryContainer">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
