import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CloudSyncIllustration } from '@/components/illustrations/CloudSyncIllustration';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { spacing } from '@/theme/tokens';

interface CloudHeroProps {
  title: string;
  body: string;
}

export function CloudHero({ title, body }: CloudHeroProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.hero}>
      <CloudSyncIllustration width={isShortScreen ? 120 : 200} />
      <AppText
        role="heading"
        variant="subtitle"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
});
