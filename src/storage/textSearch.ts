import { or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { MAX_PRACTICE_NOTES_LENGTH } from '@/domain/practice';

const GLOB_METACHARACTERS = '*?[';
/** The iOS keyboard types the typographic apostrophe; imported text has the ASCII one. */
const APOSTROPHES = "'’";

/** Returns the GLOB pattern that matches `character` in either case. */
function toCharacterPattern(character: string): string {
  if (APOSTROPHES.includes(character)) {
    return `[${APOSTROPHES}]`;
  }
  const variants = new Set(
    [character, character.toLowerCase(), character.toUpperCase()].filter(
      // Excludes expansions, such as ß to SS.
      variant => variant.length === character.length,
    ),
  );
  return variants.size > 1 || GLOB_METACHARACTERS.includes(character)
    ? `[${[...variants].join('')}]`
    : character;
}

/**
 * Returns the condition that one of `columns` contains `searchText`, ignoring
 * case. It uses GLOB because LIKE folds the case of ASCII letters only.
 */
export function buildSearchCondition(
  columns: SQLiteColumn[],
  searchText: string,
): SQL | undefined {
  if (searchText === '') {
    return undefined;
  }
  // No column holds a longer text, and SQLite rejects a very long pattern.
  if (searchText.length > MAX_PRACTICE_NOTES_LENGTH) {
    return sql`false`;
  }
  // Text from macOS can hold Hangul and accents in decomposed form.
  const forms = new Set(['NFC', 'NFD'].map(form => searchText.normalize(form)));
  const patterns = [...forms].map(
    text => `*${[...text].map(toCharacterPattern).join('')}*`,
  );
  return or(
    ...patterns.flatMap(pattern =>
      columns.map(column => sql`${column} glob ${pattern}`),
    ),
  );
}
