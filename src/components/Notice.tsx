import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  icon: LucideIcon;
  text: string;
  isError?: boolean;
}

/** A line of small text with an icon: a hint, or an error that is announced. */
export function Notice({ icon, text, isError }: NoticeProps): ReactElement {
  const color = isError ? 'error' : 'onSurfaceVariant';
  useAnnouncement(isError ? text : undefined);
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} color={color} size={14} />
      </View>
      <AppText
        role={isError ? 'alert' : undefined}
        aria-live="polite"
        variant="caption"
        color={color}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
