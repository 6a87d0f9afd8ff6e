import { type ReactElement, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { FontScalingContext } from '@/theme/fontScaling';
import type { ColorName } from '@/theme/palettes';
import { MAX_FONT_SCALE, type TextVariant, typography } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  'aria-live'?: 'polite';
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  'aria-live': liveRegion,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  const allowFontScaling = useContext(FontScalingContext);
  return (
    <Text
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      // `View` translates `aria-live` for Android, and `Text` does not.
      accessibilityLiveRegion={liveRegion}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
