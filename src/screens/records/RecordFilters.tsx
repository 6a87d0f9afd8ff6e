import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createOptions } from '@/components/option';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectChip } from '@/components/SelectChip';
import type { ActivityType } from '@/storage/activityRepository';
import { SCREEN_MARGIN, spacing } from '@/theme/tokens';

const TYPE_FILTERS = [undefined, 'game', 'practice'] as const;

/** An undefined `type` or `season` matches every record. */
interface RecordFiltersProps {
  type: ActivityType | undefined;
  season: number | undefined;
  seasons: number[];
  onChangeType(type: ActivityType | undefined): void;
  onChangeSeason(season: number | undefined): void;
}

export function RecordFilters({
  type,
  season,
  seasons,
  onChangeType,
  onChangeSeason,
}: RecordFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('records.typeFilter')}
        options={createOptions(TYPE_FILTERS, value =>
          t(`records.types.${value ?? 'all'}`),
        )}
        value={type}
        onChange={onChangeType}
      />
      <SelectChip
        label={t('common.season')}
        placeholder={t('common.season')}
        options={[
          { value: undefined, label: t('records.allSeasons') },
          ...createOptions(seasons, String),
        ]}
        value={season}
        onChange={onChangeSeason}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
