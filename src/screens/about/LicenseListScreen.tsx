import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BadgeRow } from '@/components/BadgeRow';
import { Divider } from '@/components/Divider';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import type { ScreenProps } from '@/navigation/routes';
import { SCREEN_MARGIN, spacing } from '@/theme/tokens';

import { useLicenses } from './useLicenses';

export function LicenseListScreen({
  navigation,
}: ScreenProps<'LicenseList'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const licensesQuery = useLicenses();
  return (
    <StackScreen title={t('about.licenses')} isScrollable={false}>
      <QueryContent query={licensesQuery}>
        {licenses => (
          <FlashList
            data={licenses}
            renderItem={({ item, index }) => (
              <BadgeRow
                title={item.name}
                subtitle={item.license}
                onPress={() => navigation.navigate('License', { index })}
              />
            )}
            ListHeaderComponent={
              <AppText color="onSurfaceVariant" style={styles.note}>
                {t('about.licensesNote')}
              </AppText>
            }
            ItemSeparatorComponent={Divider}
            contentContainerStyle={{
              paddingHorizontal: SCREEN_MARGIN,
              paddingBottom: insets.bottom,
            }}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.md },
});
