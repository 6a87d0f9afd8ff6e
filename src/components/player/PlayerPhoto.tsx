import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

interface PlayerPhotoProps {
  imageUri: string | null;
  /** Shown when there is no image or it cannot be decoded. */
  fallback: ReactNode;
}

/** Fills its parent. */
export function PlayerPhoto({
  imageUri,
  fallback,
}: PlayerPhotoProps): ReactNode {
  const { t } = useTranslation();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (imageUri === null || imageUri === failedUri) {
    return fallback;
  }
  return (
    <Image
      accessible
      accessibilityIgnoresInvertColors
      aria-label={t('playerCard.photo.label')}
      source={{ uri: imageUri }}
      onError={() => setFailedUri(imageUri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
