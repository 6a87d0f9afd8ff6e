import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { useAppTheme } from '@/theme/useAppTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'onSurface',
  size = 22,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Glyph aria-hidden color={colors[color]} size={size} style={styles.icon} />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
