import type { TFunction } from 'i18next';

import type { PlayerFields } from '@/domain/player';

import { joinParts } from './describeLines';

/** Includes the number, which distinguishes two players with the same name. */
export function getPlayerLabel({ name, number }: PlayerFields): string {
  return number === null ? name : `${name} #${number}`;
}

export function describePositions(
  { positions }: PlayerFields,
  t: TFunction,
): string {
  return joinParts(
    positions.map(position => t(`player.positionLabels.${position}`)),
  );
}

export function describeHandedness(
  { bats, throws }: PlayerFields,
  t: TFunction,
): string {
  return t('playerCard.handedness', {
    bats: t(`playerCard.bats.${bats}`),
    throws: t(`playerCard.throws.${throws}`),
  });
}

/** Returns the range of `seasons`, such as "2023–2026", or an empty string if there are none. */
export function describeSeasons(seasons: readonly number[]): string {
  if (seasons.length === 0) {
    return '';
  }
  const [first, last] = [Math.min(...seasons), Math.max(...seasons)];
  return first === last ? String(first) : `${first}–${last}`;
}
