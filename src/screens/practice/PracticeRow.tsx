import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DatedRow } from '@/components/DatedRow';
import { STACKED_BADGE_WIDTH } from '@/components/ResultBadge';
import type { Practice } from '@/domain/practice';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { joinParts, preventLineBreaks } from '@/i18n/describeLines';
import { LIMITED_FONT_SCALE, spacing } from '@/theme/tokens';

import { PracticeBadge } from './PracticeBadge';

export function PracticeRow({
  practice: { id, date, title, minutes, focus, swings, pitches },
}: {
  practice: Practice;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <DatedRow
      date={date}
      title={title}
      subtitle={joinParts([
        focus.map(name => t(`practice.focuses.${name}`)).join(', '),
        swings !== null &&
          preventLineBreaks(t('practice.swingCount', { count: swings })),
        pitches !== null &&
          preventLineBreaks(t('practice.pitchCount', { count: pitches })),
      ])}
      onPress={() => navigation.navigate('PracticeDetail', { practiceId: id })}
    >
      <View style={isNarrowScreen ? styles.stack : styles.row}>
        <AppText
          variant={isNarrowScreen ? 'micro' : 'caption'}
          color="onSurfaceVariant"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {t('practice.minutes', { minutes })}
        </AppText>
        <PracticeBadge />
      </View>
    </DatedRow>
  );
}

const styles = StyleSheet.create({
  stack: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: 2,
    minWidth: STACKED_BADGE_WIDTH,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
