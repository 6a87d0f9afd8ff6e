import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { describeTeamRecord } from '@/i18n/describeLines';
import { PracticeRow } from '@/screens/practice/PracticeRow';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { GameRow } from './GameRow';
import type { RecordListItem } from './recordListItems';

/** The rows of a month are separate list items, each drawing its part of one card. */
export function RecordListRow({
  item,
}: {
  item: RecordListItem;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();

  if (item.kind === 'month') {
    return (
      <View style={styles.header}>
        <SectionHeader
          title={formatDate(`${item.month}-01`, 'yearMonth')}
          caption={item.teamRecord && describeTeamRecord(item.teamRecord, t)}
        />
      </View>
    );
  }

  const { activity, gameNumber, isFirstInMonth, isLastInMonth } = item;
  return (
    <View
      style={[
        styles.row,
        isFirstInMonth && styles.firstRow,
        isLastInMonth && styles.lastRow,
      ]}
    >
      {!isFirstInMonth && <Divider />}
      {activity.type === 'game' ? (
        <GameRow game={activity.record} gameNumber={gameNumber} />
      ) : (
        <PracticeRow practice={activity.record} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    header: { paddingVertical: spacing.sm },
    row: {
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastRow: {
      marginBottom: spacing.md,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  }),
);
