import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DatedRow } from '@/components/DatedRow';
import type { Practice } from '@/domain/practice';
import { joinParts } from '@/i18n/describeLines';
import { spacing } from '@/theme/tokens';

import { PracticeBadge } from './PracticeBadge';

export function PracticeRow({
  practice: { id, date, title, minutes, focus, swings, pitches },
}: {
  practice: Practice;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DatedRow
      date={date}
      title={title}
      subtitle={joinParts([
        focus.map(name => t(`practice.focuses.${name}`)).join(', '),
        swings !== null && t('practice.swingCount', { count: swings }),
        pitches !== null && t('practice.pitchCount', { count: pitches }),
      ])}
      onPress={() => navigation.navigate('PracticeDetail', { practiceId: id })}
    >
      <View style={styles.trailing}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('practice.minutes', { minutes })}
        </AppText>
        <PracticeBadge />
      </View>
    </DatedRow>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
