import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFontScale } from '@/theme/fontScaling';
import { spacing, typography } from '@/theme/tokens';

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
  const lineHeight = typography.caption.lineHeight * useFontScale();
  useAnnouncement(isError ? text : undefined);
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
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
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
