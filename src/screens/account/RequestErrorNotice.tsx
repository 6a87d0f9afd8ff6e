import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ErrorNotice';
import { describeAccountError } from '@/i18n/describeAccountError';

/** The failure of a request to the server or the store, if there is one. */
export function RequestErrorNotice({
  error,
}: {
  error: Error | null;
}): ReactNode {
  const { t } = useTranslation();
  return error && <ErrorNotice text={describeAccountError(error, t)} />;
}
