import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasActiveSubscription } from '@/account/accountSession';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { StackScreen } from '@/components/StackScreen';
import { useAccount } from '@/hooks/useAccount';
import { usePlatform } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { CloudHero } from '../account/CloudHero';
import { LegalLinks } from '../account/LegalLinks';
import { SyncStatusRow } from '../sync/SyncStatusRow';
import { PlanCard } from './PlanCard';
import { StatusCard } from './StatusCard';
import { SubscriptionFooter } from './SubscriptionFooter';

export function SubscriptionScreen({
  navigation,
}: ScreenProps<'Subscription'>): ReactElement {
  const { t } = useTranslation();
  const { store } = usePlatform().billing;
  const account = useAccount();
  return (
    <StackScreen
      title={t('subscription.title')}
      footer={
        account ? (
          <SubscriptionFooter account={account} />
        ) : (
          <>
            <Button
              label={t('subscription.signIn')}
              onPress={() =>
                navigation.push('Account', { origin: 'Subscription' })
              }
            />
            <LegalLinks />
          </>
        )
      }
    >
      <CloudHero
        title={t('subscription.planName')}
        body={t('subscription.tagline')}
      />
      {account && <StatusCard account={account} />}
      <RowGroup>{hasActiveSubscription(account) && <SyncStatusRow />}</RowGroup>
      <PlanCard />
      <View style={styles.terms}>
        <AppText variant="captionStrong" align="center">
          {t('subscription.freeNote')}
        </AppText>
        <AppText variant="micro" color="onSurfaceVariant" align="center">
          {t(`subscription.renewalTerms.${store}`)}
        </AppText>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.xs },
});
