import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useSetting } from '@/hooks/useSetting';
import { type Field, getFieldLabel } from '@/spreadsheet/fields';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

const EXAMPLE_FIELDS: Field[] = [
  'date',
  'opponent',
  'batting.ab',
  'batting.h',
  'batting.rbi',
];
const COLUMN_WEIGHTS = [5, 8, 4, 4, 4];

/** A small table that shows what a file can look like. */
export function SheetIllustration(): ReactElement {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const styles = useStyles();
  const rows = [
    EXAMPLE_FIELDS.map(field => getFieldLabel(field, language)),
    ['4/12', t('spreadsheet.exampleOpponents.first'), '4', '2', '1'],
    ['4/19', t('spreadsheet.exampleOpponents.second'), '3', '1', '2'],
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={t('spreadsheet.example')}
      style={styles.table}
    >
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
              color={rowIndex === 0 ? 'onPrimaryContainer' : 'onSurface'}
              align="center"
              numberOfLines={1}
              style={[
                styles.cell,
                rowIndex === 0 && styles.headerCell,
                { flex: COLUMN_WEIGHTS[columnIndex] },
              ]}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    table: {
      gap: 1,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.outline,
      overflow: 'hidden',
    },
    row: { flexDirection: 'row', gap: 1 },
    cell: {
      paddingVertical: spacing.sm,
      backgroundColor: colors.inputBackground,
    },
    headerCell: { backgroundColor: colors.primaryContainer },
  }),
);
