import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldIllustration } from '@/components/illustrations/FieldIllustration';
import { createOptions } from '@/components/option';
import { ScreenBackground } from '@/components/ScreenBackground';
import { ScreenContent } from '@/components/ScreenContent';
import { SnackbarSlot } from '@/components/SnackbarSlot';
import { ThemeChoice } from '@/components/ThemeChoice';
import { LANGUAGES } from '@/domain/settings';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSetting } from '@/hooks/useSetting';
import { RestoreLink } from '@/screens/backup/RestoreLink';
import { SCREEN_MARGIN, spacing } from '@/theme/tokens';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const [language, setLanguage] = useSetting('language');
  return (
    <ScreenBackground>
      <ScreenContent contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <FieldIllustration width={isShortScreen ? 72 : 200} />
          <AppText role="heading" variant="title" style={styles.title}>
            {t('common.appName')}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {t('onboarding.tagline')}
          </AppText>
        </View>
        <ChoiceField
          label={t('more.language')}
          options={createOptions(LANGUAGES, code =>
            t(`more.languages.${code}`),
          )}
          value={language}
          onChange={setLanguage}
        />
        <FieldFrame label={t('more.theme')}>
          <ThemeChoice />
        </FieldFrame>
        <Button
          label={t('account.signIn')}
          variant="text"
          onPress={() => navigation.navigate('Account')}
          style={styles.signIn}
        />
      </ScreenContent>
      <SnackbarSlot />
      <View
        style={[
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <Button
          label={t('onboarding.next')}
          onPress={() => navigation.navigate('FirstPlayer')}
        />
        <RestoreLink label={t('restore.fromWelcome')} />
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: spacing.md },
  hero: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm, fontSize: 30, lineHeight: 38 },
  signIn: { position: 'absolute', top: 0, right: SCREEN_MARGIN },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
});
