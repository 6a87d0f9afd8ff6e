import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { describeAccountError } from '@/i18n/describeAccountError';

/** The failure of a request to the server or the store, if there is one. */
export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  return (
    error && (
      <Notice
        icon={CircleAlert}
        text={describeAccountError(error, t)}
        isError
      />
    )
  );
}
