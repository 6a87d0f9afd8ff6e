import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorBadge } from '@/components/ColorBadge';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import { Touchable } from '@/components/Touchable';
import type { EditorField } from '@/hooks/useEditor';
import { getReadableTextColor } from '@/theme/contrast';
import { TEAM_COLOR_PRESETS } from '@/theme/teamColors';
import { spacing } from '@/theme/tokens';

import { colorCodeSchema } from './teamForm';

/** Swatches, and a text input for any other color. */
export function ColorField({
  value,
  error,
  onChange,
}: EditorField<string>): ReactElement {
  const { t } = useTranslation();
  const selectedColor = colorCodeSchema.safeParse(value).data;
  return (
    <>
      <FieldFrame label={t('team.color')}>
        <View
          role="radiogroup"
          aria-label={t('team.color')}
          style={styles.swatches}
        >
          {TEAM_COLOR_PRESETS.map(({ name, color }) => (
            <Touchable
              key={name}
              role="radio"
              aria-checked={color === selectedColor}
              aria-label={t(`team.colors.${name}`)}
              onPress={() => onChange(color)}
              style={styles.swatch}
            >
              <ColorBadge color={color} size={36}>
                {color === selectedColor && (
                  <Check color={getReadableTextColor(color)} size={20} />
                )}
              </ColorBadge>
            </Touchable>
          ))}
        </View>
      </FieldFrame>
      <TextField
        label={t('team.colorCode')}
        value={value}
        error={error && t('team.colorCodeError')}
        autoCapitalize="characters"
        autoCorrect={false}
        onChange={onChange}
        trailingAccessory={
          selectedColor && (
            <View style={styles.preview}>
              <ColorBadge color={selectedColor} size={32} />
            </View>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: -spacing.md,
  },
  swatch: { width: '16.66%', alignItems: 'center', justifyContent: 'center' },
  preview: { paddingRight: spacing.sm },
});
