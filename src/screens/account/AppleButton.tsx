import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { usePlatform } from '@/hooks/useAppContext';
import { radius, spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

/** Not Apple's official artwork: see docs/releasing.md. */
const LOGO_PATH =
  'M12.2 6.9c-1 0-2.5-1.1-4-1-2 0-3.9 1.2-5 3-2.1 3.7-.5 9.1 1.6 12.1 1 1.4 2.2 3.1 3.8 3 1.5-.1 2.1-1 3.9-1s2.4 1 4 1 2.7-1.5 3.7-3c1.1-1.7 1.6-3.3 1.6-3.4 0 0-3.2-1.2-3.2-4.9 0-3 2.5-4.5 2.6-4.5-1.4-2.1-3.6-2.3-4.4-2.4-2-.2-3.7 1.1-4.6 1.1ZM15.5 3.8c.9-1 1.4-2.4 1.3-3.8-1.2.1-2.7.8-3.5 1.8-.8.9-1.5 2.4-1.3 3.7 1.3.1 2.7-.7 3.5-1.7Z';

/** Apple's own button where the system has one, and otherwise one in its style. */
export function AppleButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const { SystemButton } = usePlatform().appleSignIn;
  if (SystemButton) {
    return (
      <SystemButton
        isOnDarkBackground={dark}
        cornerRadius={radius.button}
        style={styles.systemButton}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.appleButton }]}
    >
      <Svg aria-hidden width={18} height={21} viewBox="0 0 24 28">
        <Path d={LOGO_PATH} fill={colors.onAppleButton} />
      </Svg>
      <AppText variant="heading" color="onAppleButton">
        {t('account.apple')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  systemButton: { height: 52 },
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.button,
  },
});
