import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasActiveSubscription } from '@/account/accountSession';
import type { Account } from '@/api/apiTypes';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useSnackbar } from '@/hooks/useSnackbar';
import {
  type SubscriptionAction,
  useHasUnsentReceipt,
  usePlan,
  useSubscriptionAction,
} from '@/hooks/useSubscription';
import { BillingError, type Plan } from '@/platform/billing';

import { LegalLinks } from '../account/LegalLinks';
import { RequestErrorNotice } from '../account/RequestErrorNotice';
import { describePeriod } from './describePeriod';

/** A pending or cancelled purchase is shown as information, not as an error. */
function FailureNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const reason = error instanceof BillingError ? error.reason : null;
  if (reason === 'pending' || reason === 'cancelled') {
    const icon = reason === 'pending' ? Clock : Info;
    return <Notice icon={icon} text={t(`subscription.failures.${reason}`)} />;
  }
  return <RequestErrorNotice error={error} />;
}

/** The price and its renewal, which the stores require beside the purchase button. */
function RenewalSummary({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" align="center">
      {t('subscription.renewalSummary', {
        price: plan.price,
        period: describePeriod(plan.period, t),
      })}
    </AppText>
  );
}

/** The buttons for the account's status, under the outcome of the last one pressed. */
export function SubscriptionFooter({
  account,
}: {
  account: Account;
}): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { data: plan } = usePlan();
  const hasUnsentReceipt = useHasUnsentReceipt();
  const {
    mutate,
    isPending,
    variables: lastAction,
    error,
  } = useSubscriptionAction();

  function runAction(action: SubscriptionAction): void {
    if (isPending) {
      return;
    }
    const inactiveKey =
      action === 'restore' ? 'nothingToRestore' : 'notActivated';
    mutate(action, {
      onSuccess(isActive) {
        if (action !== 'manage') {
          showSnackbar({
            text: t(`subscription.${isActive ? 'activated' : inactiveKey}`),
          });
        }
      },
    });
  }

  function getButtonProps(action: SubscriptionAction): {
    isLoading: boolean;
    onPress(): void;
  } {
    return {
      isLoading: isPending && lastAction === action,
      onPress: () => runAction(action),
    };
  }

  if (hasActiveSubscription(account)) {
    return (
      <>
        <FailureNotice error={lastAction === 'manage' ? error : null} />
        <Button
          label={t('subscription.manage')}
          variant={
            account.subscriptionStatus === 'grace' ? 'primary' : 'secondary'
          }
          {...getButtonProps('manage')}
        />
        <LegalLinks />
      </>
    );
  }
  if (hasUnsentReceipt) {
    return (
      <>
        <Notice icon={Clock} text={t('subscription.unsentReceipt')} />
        <FailureNotice error={lastAction === 'refresh' ? error : null} />
        <Button
          label={t('subscription.activate')}
          {...getButtonProps('refresh')}
        />
        <LegalLinks />
      </>
    );
  }
  const hasExpired = account.subscriptionStatus === 'expired';
  return (
    <>
      <FailureNotice error={error} />
      {plan && <RenewalSummary plan={plan} />}
      <Button
        label={t(`subscription.${hasExpired ? 'resubscribe' : 'subscribe'}`)}
        // Nobody is asked to buy without seeing the price.
        disabled={!plan}
        {...getButtonProps('purchase')}
      />
      <LegalLinks>
        <Button
          label={t('subscription.restore')}
          variant="text"
          isCompact
          {...getButtonProps('restore')}
        />
      </LegalLinks>
    </>
  );
}
