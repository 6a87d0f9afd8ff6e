import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

interface PlayerPhotoProps {
  imageUri: string | null;
  /** Shown when there is no image or it cannot be decoded. */
  fallback: ReactNode;
  /** Called when the image has loaded or has failed to. */
  onLoadEnd?(): void;
}

/** Fills its parent. */
export function PlayerPhoto({
  imageUri,
  fallback,
  onLoadEnd,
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
      onLoadEnd={onLoadEnd}
      // Android fades an image in after onLoadEnd, which a capture would record.
      fadeDuration={0}
      style={StyleSheet.absoluteFill}
    />
  );
}
