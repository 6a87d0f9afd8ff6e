import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import type { Practice } from '@/domain/practice';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { PracticeRow } from './PracticeRow';

export function LastPracticeSection({
  practice,
}: {
  practice: Practice;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('practice.lastPractice')}
        caption={formatDate(practice.date, 'yearMonth')}
      />
      <RowGroup>
        <PracticeRow practice={practice} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
