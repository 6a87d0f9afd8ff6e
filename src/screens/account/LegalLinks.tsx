import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/theme/tokens';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Button
        label={t('subscription.terms')}
        variant="text"
        isCompact
        onPress={() => navigation.navigate('Terms')}
      />
      <Button
        label={t('subscription.privacy')}
        variant="text"
        isCompact
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
});
