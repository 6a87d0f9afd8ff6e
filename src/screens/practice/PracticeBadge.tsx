import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { BADGE_SIZE } from '@/components/ResultBadge';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

export function PracticeBadge(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('practice.title')}
      style={styles.badge}
    >
      <Icon icon={Dumbbell} color="practice" size={16} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    badge: {
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.practice,
    },
  }),
);
