import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/theme/tokens';

/** `children` are further links in the same row. */
export function LegalLinks({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {children}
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
