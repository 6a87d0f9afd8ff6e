import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useFontScale } from '@/theme/fontScaling';
import { typography } from '@/theme/tokens';

import { AppText } from '../AppText';
import { MemoText, StickyNote } from '../StickyNote';
import { getTileVariant } from './statLayout';

/** The value row's width in a half-width tile on a 390 pt phone, assumed until it is measured. */
const INITIAL_WIDTH = 141;

interface StatTileProps {
  kind: 'batting' | 'pitching';
  label: string;
  value: string;
  caption?: string;
  /** Shown at the end of the value's row. */
  icon?: ReactNode;
}

export function StatTile({
  kind,
  label,
  value,
  caption,
  icon,
}: StatTileProps): ReactElement {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth(INITIAL_WIDTH);
  const fontScale = useFontScale();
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
      <View
        onLayout={onLayout}
        // The height of the largest digits keeps neighboring tiles aligned.
        style={[
          styles.valueRow,
          { minHeight: typography.numberHero.lineHeight * fontScale },
        ]}
      >
        <AppText
          variant={getTileVariant(value, width / fontScale)}
          color="statValue"
          numberOfLines={1}
        >
          {value}
        </AppText>
        {icon}
      </View>
      {caption !== undefined && <MemoText>{caption}</MemoText>}
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
