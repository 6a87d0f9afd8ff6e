import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { usePlatform } from '@/hooks/useAppContext';
import { radius, spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

/** The Apple logo from Simple Icons 16.42.0 (CC0-1.0), on a 24 x 24 canvas. */
const LOGO_PATH =
  'M12.152 6.896c-.948 0-2.415-1.078-3.96-1.04-2.04.027-3.91 1.183-4.961 3.014-2.117 3.675-.546 9.103 1.519 12.09 1.013 1.454 2.208 3.09 3.792 3.039 1.52-.065 2.09-.987 3.935-.987 1.831 0 2.35.987 3.96.948 1.637-.026 2.676-1.48 3.676-2.948 1.156-1.688 1.636-3.325 1.662-3.415-.039-.013-3.182-1.221-3.22-4.857-.026-3.04 2.48-4.494 2.597-4.559-1.429-2.09-3.623-2.324-4.39-2.376-2-.156-3.675 1.09-4.61 1.09zM15.53 3.83c.843-1.012 1.4-2.427 1.245-3.83-1.207.052-2.662.805-3.532 1.818-.78.896-1.454 2.338-1.273 3.714 1.338.104 2.715-.688 3.559-1.701';
const BUTTON_HEIGHT = 52;
/** Apple's guidelines set the title at 43% of the button's height. */
const TITLE_SIZE = Math.round(BUTTON_HEIGHT * 0.43);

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
      <Svg
        aria-hidden
        width={20}
        height={20}
        viewBox="0 0 24 24"
        style={styles.logo}
      >
        <Path d={LOGO_PATH} fill={colors.onAppleButton} />
      </Svg>
      <AppText
        color="onAppleButton"
        allowFontScaling={false}
        style={styles.title}
      >
        {t('account.apple')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  systemButton: { height: BUTTON_HEIGHT },
  button: {
    height: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.button,
  },
  // The leaf rises above the capitals, so that the fruit sits on the baseline.
  logo: { marginBottom: spacing.xs },
  title: { fontSize: TITLE_SIZE, lineHeight: TITLE_SIZE + spacing.sm },
});
