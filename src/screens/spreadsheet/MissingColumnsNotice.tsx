import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ErrorNotice';
import { useSetting } from '@/hooks/useSetting';
import { type Field, getFieldLabel } from '@/spreadsheet/fields';

/** Names the required fields that no column is matched to, if there are any. */
export function MissingColumnsNotice({
  fields,
}: {
  fields: readonly Field[];
}): ReactNode {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const names = fields.map(field => getFieldLabel(field, language)).join(', ');
  return (
    fields.length > 0 && (
      <ErrorNotice
        text={t('importReview.missingColumns', { count: fields.length, names })}
      />
    )
  );
}
