import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { THEME_NAMES } from '@/domain/settings';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSetting } from '@/hooks/useSetting';
import { FontScalingContext } from '@/theme/fontScaling';
import { THEMES } from '@/theme/themes';
import { radius, spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Columns } from './Columns';
import { GameScore } from './GameScore';
import { StatTile } from './stats/StatTile';
import { Touchable } from './Touchable';

/** Sets the theme. Each option is drawn in the theme that it selects. */
export function ThemeChoice(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isShortScreen = useIsShortScreen();
  const [selectedName, setTheme] = useSetting('theme');
  return (
    <View role="radiogroup" aria-label={t('more.theme')}>
      <Columns gap={spacing.sm}>
        {THEME_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === selectedName}
            aria-label={t(`more.themes.${name}`)}
            onPress={() => setTheme(name)}
            style={[
              styles.option,
              name === selectedName ? styles.selected : styles.unselected,
              {
                backgroundColor: THEMES[name].colors.background,
                borderColor:
                  name === selectedName ? colors.primary : colors.outline,
              },
            ]}
          >
            <ThemeProvider theme={THEMES[name]}>
              {/* The sample is a picture, so it keeps its size. */}
              <FontScalingContext value={false}>
                <View aria-hidden style={styles.sample}>
                  <StatTile
                    kind="batting"
                    label={t('statNames.batting.avg.label')}
                    value=".341"
                  />
                  {!isShortScreen && (
                    <Card style={styles.score}>
                      <GameScore game={{ teamScore: 7, oppScore: 4 }} />
                    </Card>
                  )}
                </View>
              </FontScalingContext>
              <AppText variant="bodyStrong" align="center">
                {t(`more.themes.${name}`)}
              </AppText>
            </ThemeProvider>
          </Touchable>
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    gap: spacing.md,
    borderRadius: radius.card + spacing.xs,
  },
  selected: { padding: 9, borderWidth: 3 },
  unselected: { padding: 11, borderWidth: 1 },
  sample: { flexGrow: 1, gap: spacing.sm },
  score: { alignItems: 'center', padding: spacing.sm },
});
