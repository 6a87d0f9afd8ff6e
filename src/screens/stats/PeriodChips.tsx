import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, ChipRow } from '@/components/ChipRow';
import { createOptions } from '@/components/option';

export type Period = number | 'career';

interface PeriodChipsProps {
  seasons: number[];
  value: Period;
  onChange(period: Period): void;
}

export function PeriodChips({
  seasons,
  value,
  onChange,
}: PeriodChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <ChipGroup
        label={t('common.season')}
        options={createOptions<Period>(['career', ...seasons], period =>
          period === 'career' ? t('stats.career') : String(period),
        )}
        value={value}
        onChange={onChange}
      />
    </ChipRow>
  );
}
