import Columns3 from 'lucide-react-native/icons/columns-3';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { PlayerField } from '@/components/form/PlayerField';
import { SelectField } from '@/components/form/SelectField';
import { TeamField } from '@/components/form/TeamField';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import type { ImportReview } from '@/hooks/useImportReview';
import type { Spreadsheet } from '@/spreadsheet/readSpreadsheet';
import { spacing } from '@/theme/tokens';

interface FileCardProps {
  spreadsheet: Spreadsheet;
  tableIndex: number;
  review: ImportReview;
  onSelectTable(tableIndex: number): void;
  onEditColumns(): void;
}

/** The file, the card and team that it goes to, and how its columns were matched. */
export function FileCard({
  spreadsheet,
  tableIndex,
  review,
  onSelectTable,
  onEditColumns,
}: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const { answers, updateAnswers } = review;
  const { fields, assumptions } = review.analysis;
  return (
    <>
      <Card isTaped style={styles.card}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {spreadsheet.fileName}
        </AppText>
        {spreadsheet.tables.length > 1 && (
          <SelectField
            label={t('importReview.sheet')}
            options={spreadsheet.tables.map(({ name }, index) => ({
              value: index,
              label: name,
            }))}
            value={tableIndex}
            onChange={onSelectTable}
          />
        )}
        <PlayerField
          value={answers.playerId}
          error={undefined}
          onChange={playerId => updateAnswers({ playerId })}
        />
        <TeamField
          value={answers.teamId}
          error={undefined}
          onChange={teamId => updateAnswers({ teamId })}
        />
        {fields.includes('team') && (
          <Notice icon={Info} text={t('importReview.teamNote')} />
        )}
        <View>
          <Divider />
          <MenuRow
            icon={Columns3}
            label={t('importReview.columns')}
            value={t('importReview.matchedColumns', {
              matched: fields.filter(Boolean).length,
              total: fields.length,
            })}
            onPress={onEditColumns}
          />
        </View>
      </Card>
      {assumptions.map(name => (
        <Notice key={name} icon={Info} text={t(`importReview.${name}`)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl, paddingBottom: 0 },
});
