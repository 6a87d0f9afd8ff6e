import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import type { GameFilter } from '@/storage/gameRepository';

interface ShareStatsButtonProps {
  filter: GameFilter;
  disabled: boolean;
}

/** Aligns itself to the end of its row. */
export function ShareStatsButton({
  filter,
  disabled,
}: ShareStatsButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Share}
      label={t('share.stats')}
      disabled={disabled}
      onPress={() => navigation.navigate('ShareStats', { filter })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: 'auto' },
});
