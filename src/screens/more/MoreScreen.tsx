import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenContent } from '@/components/ScreenContent';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { SyncLine } from '../sync/SyncLine';
import { AccountRows } from './AccountRows';
import { DataRows } from './DataRows';
import { MoreHeader } from './MoreHeader';
import { PreferenceRows } from './PreferenceRows';
import { ProfileRows } from './ProfileRows';
import { SupportRows } from './SupportRows';

export function MoreScreen(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <MoreHeader />
      <View style={styles.sheet}>
        <ScreenContent contentContainerStyle={styles.content}>
          <SyncLine />
          <ProfileRows />
          <DataRows />
          <PreferenceRows />
          <AccountRows />
          <SupportRows />
        </ScreenContent>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1 },
    sheet: {
      flex: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.background,
      overflow: 'hidden',
    },
    content: { gap: spacing.md, paddingTop: spacing.xl },
  }),
);
