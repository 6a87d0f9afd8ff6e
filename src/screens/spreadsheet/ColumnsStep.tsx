import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { BadgeRow } from '@/components/BadgeRow';
import { Button } from '@/components/Button';
import { createOptions } from '@/components/option';
import { OptionSheet } from '@/components/OptionSheet';
import { RowGroup } from '@/components/RowGroup';
import { StackScreen } from '@/components/StackScreen';
import type { ImportReview } from '@/hooks/useImportReview';
import { useSetting } from '@/hooks/useSetting';
import { joinParts } from '@/i18n/describeLines';
import { type Field, FIELDS, getFieldLabel } from '@/spreadsheet/fields';

import { MissingColumnsNotice } from './MissingColumnsNotice';

const SAMPLE_ROW_COUNT = 3;

interface ColumnsStepProps {
  review: ImportReview;
  onDone(): void;
}

/** Lists the file's columns with sample cells, and lets the user match each. */
export function ColumnsStep({
  review,
  onDone,
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { fields, gameRows, missingFields } = review.analysis;
  const sampleRows = gameRows.slice(0, SAMPLE_ROW_COUNT);

  function getColumnName(index: number): string {
    return (
      review.table.headers[index] ||
      t('importReview.unnamedColumn', { number: index + 1 })
    );
  }

  function getMatchLabel(field: Field | null): string {
    return field
      ? getFieldLabel(field, language)
      : t('importReview.notImported');
  }

  return (
    <StackScreen
      title={t('importReview.columns')}
      footer={
        <>
          <MissingColumnsNotice fields={missingFields} />
          <Button label={t('common.done')} onPress={onDone} />
        </>
      }
    >
      <AppText color="onSurfaceVariant">
        {t('importReview.columnsNote')}
      </AppText>
      <RowGroup>
        {fields.map((field, index) => (
          <BadgeRow
            key={index}
            title={getColumnName(index)}
            subtitle={joinParts(sampleRows.map(row => row.cells[index]))}
            onPress={() => setEditedIndex(index)}
          >
            <AppText
              variant={field ? 'bodyStrong' : 'caption'}
              color={field ? 'primary' : 'onSurfaceVariant'}
              align="right"
              style={styles.match}
            >
              {getMatchLabel(field)}
            </AppText>
          </BadgeRow>
        ))}
      </RowGroup>
      {editedIndex !== null && (
        <OptionSheet
          label={getColumnName(editedIndex)}
          options={createOptions([null, ...FIELDS], getMatchLabel)}
          value={fields[editedIndex] ?? null}
          onChange={field => review.matchColumn(editedIndex, field)}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  match: { maxWidth: '40%' },
});
