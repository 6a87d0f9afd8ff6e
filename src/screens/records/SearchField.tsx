import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputBoxStyle } from '@/components/form/FieldFrame';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import {
  fontFamily,
  MAX_FONT_SCALE,
  SCREEN_MARGIN,
  spacing,
} from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

interface SearchFieldProps {
  /** The text exactly as typed: rewriting it would break Hangul composition. */
  value: string;
  onChange(value: string): void;
}

export function SearchField({
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  return (
    <View style={[useInputBoxStyle(undefined), styles.box]}>
      <Icon icon={Search} color="onSurfaceVariant" size={18} />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('search.clear')}
          color="onSurfaceVariant"
          size={18}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontFamily: fontFamily.medium,
    fontSize: 16,
  },
});
