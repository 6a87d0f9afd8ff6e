import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { fontFamily, MAX_FONT_SCALE, spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import {
  FieldFrame,
  type FieldFrameProps,
  useInputBoxStyle,
} from './FieldFrame';

export interface InputFieldProps extends FieldFrameProps, TextInputProps {
  leadingAccessory?: ReactNode;
  trailingAccessory?: ReactNode;
}

/**
 * A labeled text input. Do not set `maxLength` or rewrite the text while typing:
 * both break Hangul composition. Validate the value instead.
 */
export function InputField({
  label,
  fullName,
  error,
  leadingAccessory,
  trailingAccessory,
  style,
  onFocus,
  onBlur,
  ...props
}: InputFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(error, isFocused);
  const isTextArea = props.multiline && props.inputMode !== 'numeric';
  return (
    <FieldFrame label={label} fullName={fullName} error={error}>
      <View style={boxStyle}>
        {leadingAccessory}
        <TextInput
          aria-label={fullName ?? label}
          returnKeyType={isTextArea ? 'default' : 'done'}
          submitBehavior={isTextArea ? 'newline' : 'blurAndSubmit'}
          // The button that closes iOS's number pad, which has no return key.
          inputAccessoryViewButtonLabel={t('common.done')}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isTextArea && styles.textArea,
            { color: colors.onSurface },
            style,
          ]}
        />
        {trailingAccessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    fontFamily: fontFamily.medium,
    fontSize: 16,
  },
  textArea: {
    minHeight: 104,
    maxHeight: 180,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
