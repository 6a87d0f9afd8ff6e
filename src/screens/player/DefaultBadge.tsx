import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

export function DefaultBadge(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon icon={Star} color="onPrimaryContainer" size={14} />
      <AppText variant="captionStrong" color="onPrimaryContainer">
        {t('playerCard.defaultBadge')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 10,
      paddingVertical: 5,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
