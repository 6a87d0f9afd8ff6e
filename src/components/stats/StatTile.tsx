import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { MemoText, StickyNote } from '../StickyNote';

interface StatTileProps {
  kind: 'batting' | 'pitching';
  label: string;
  value: string;
  caption?: string;
}

export function StatTile({
  kind,
  label,
  value,
  caption,
}: StatTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StickyNote
      accessible
      role="group"
      aria-label={t('common.labeledValue', { label, value })}
      accessibilityHint={caption}
      color={`${kind}TileBackground`}
      tiltDirection={kind === 'batting' ? -1 : 1}
      style={styles.tile}
    >
      <AppText variant="captionStrong" color="statTileLabel">
        {label}
      </AppText>
      <AppText
        variant="numberHero"
        color="statValue"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      {caption !== undefined && <MemoText>{caption}</MemoText>}
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
