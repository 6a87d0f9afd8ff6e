import type { TFunction } from 'i18next';

import type { Plan } from '@/platform/billing';

/** Returns the text that follows the price, such as "per month". */
export function describePeriod(
  { unit, count }: Plan['period'],
  t: TFunction,
): string {
  return count === 1
    ? t(`subscription.singlePeriods.${unit}`)
    : t(`subscription.periods.${unit}`, { length: count });
}
