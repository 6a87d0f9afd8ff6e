import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlayerCardContent } from '@/hooks/useShareCards';
import type { ScreenProps } from '@/navigation/routes';
import { TradingCard } from '@/screens/player/TradingCard';
import { spacing } from '@/theme/tokens';

import { CardCanvas } from './CardCanvas';
import { SharePreview } from './SharePreview';

export function SharePlayerScreen({
  route,
}: ScreenProps<'SharePlayer'>): ReactElement {
  const { t } = useTranslation();
  const query = usePlayerCardContent(route.params.playerId);
  const imageUri = query.data?.imageUri ?? null;
  const [settledUri, setSettledUri] = useState<string | null>(null);

  return (
    <SharePreview
      title={t('share.player')}
      query={query}
      baseName="player-card"
      isPhotoLoading={imageUri !== null && imageUri !== settledUri}
    >
      {(content, canvasRef) => (
        <CardCanvas ref={canvasRef}>
          <View style={styles.card}>
            <TradingCard
              content={content}
              onPhotoLoadEnd={() => setSettledUri(imageUri)}
            />
          </View>
        </CardCanvas>
      )}
    </SharePreview>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
