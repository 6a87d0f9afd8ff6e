import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useSubscriptionAction } from '@/hooks/useSubscription';

import { RequestErrorNotice } from '../account/RequestErrorNotice';

/** Opens the store's subscription page from inside a card. */
export function ManageButton(): ReactElement {
  const { t } = useTranslation();
  const { mutate, error } = useSubscriptionAction();
  return (
    <>
      <Button
        label={t('subscription.manage')}
        variant="secondary"
        isCompact
        onPress={() => mutate('manage')}
      />
      <RequestErrorNotice error={error} />
    </>
  );
}
