import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { UNDEFINED_STAT } from '@/domain/statFormat';
import { fontFamily } from '@/theme/tokens';

import { InputField, type InputFieldProps } from './InputField';

export interface NumberFieldProps
  extends Omit<InputFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** The value that an empty input stands for. */
  emptyValue?: 0 | null;
  /** Receives NaN for text that is not a whole number, which validation reports. */
  onChange(value: number | null): void;
}

function parseWholeNumber(text: string, emptyValue: 0 | null): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return emptyValue;
  }
  return /^\d+$/.test(trimmedText) ? Number(trimmedText) : NaN;
}

export function NumberField({
  value,
  emptyValue = null,
  onChange,
  style,
  ...props
}: NumberFieldProps): ReactElement {
  // The typed text stays as typed ("", "07", "2x") for as long as it means `value`.
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTypedTextCurrent =
    typedText !== null &&
    Object.is(parseWholeNumber(typedText, emptyValue), value);

  return (
    <InputField
      inputMode="numeric"
      selectTextOnFocus
      placeholder={UNDEFINED_STAT}
      {...props}
      value={isTypedTextCurrent ? typedText : String(value ?? '')}
      onChangeText={text => {
        setTypedText(text);
        onChange(parseWholeNumber(text, emptyValue));
      }}
      onBlur={() => setTypedText(Number.isNaN(value) ? typedText : null)}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamily.numeric, fontSize: 24 },
});
