import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useSetting } from '@/hooks/useSetting';
import type { RefusedRow } from '@/spreadsheet/convertRows';
import { spacing } from '@/theme/tokens';

import { describeRowProblem } from './describeProblems';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

export function RefusedRowList({ rows }: { rows: RefusedRow[] }): ReactElement {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <SectionHeader title={t('importReview.refusedTitle')} />
      <RowGroup>
        {rows.slice(0, visibleCount).map(({ rowNumber, problem }) => (
          <View key={rowNumber} accessible style={styles.row}>
            <AppText
              variant="captionStrong"
              color="error"
              style={styles.number}
            >
              {t('importReview.row', { number: rowNumber })}
            </AppText>
            <AppText variant="caption" style={styles.reason}>
              {describeRowProblem(problem, language, t)}
            </AppText>
          </View>
        ))}
        {rows.length > visibleCount && (
          <Button
            variant="text"
            label={t('importReview.showMore', {
              total: rows.length - visibleCount,
            })}
            onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
          />
        )}
      </RowGroup>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('importReview.refusedNote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  number: { minWidth: 48 },
  reason: { flex: 1 },
});
