import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useAccount } from '@/hooks/useAccount';
import { usePlan } from '@/hooks/useSubscription';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { describePeriod } from './describePeriod';

function PriceContent(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { data: plan, isFetching, isError, refetch } = usePlan();
  if (plan) {
    return (
      <>
        <AppText variant="title" color="statValue">
          {plan.price}
        </AppText>
        <AppText color="onSurfaceVariant">
          {describePeriod(plan.period, t)}
        </AppText>
      </>
    );
  }
  if (isError && !isFetching) {
    return (
      <>
        <AppText
          role="alert"
          variant="caption"
          color="error"
          style={styles.message}
        >
          {t('subscription.priceFailed')}
        </AppText>
        <Button
          label={t('common.retry')}
          variant="secondary"
          isCompact
          onPress={() => refetch()}
        />
      </>
    );
  }
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.primary}
    />
  );
}

/** The store's price and period, or why they are not shown. */
export function PlanPrice(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {useAccount() ? (
        <PriceContent />
      ) : (
        <AppText color="onSurfaceVariant">
          {t('subscription.priceAfterSignIn')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  message: { flex: 1 },
});
