import type { PlayerFields } from '@/domain/player';

/** Returns the number, or the initial of a player who has none. */
export function getJerseyText({
  name,
  number,
}: Pick<PlayerFields, 'name' | 'number'>): string {
  const [initial = ''] = Array.from(name);
  return number === null ? initial.toUpperCase() : String(number);
}
