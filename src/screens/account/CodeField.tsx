import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldFrame, useInputBoxStyle } from '@/components/form/FieldFrame';
import { applyCodeInput, SIGN_IN_CODE_LENGTH } from '@/domain/signIn';
import { spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

interface DigitCellProps {
  digit: string | undefined;
  error: string | undefined;
  isFocused: boolean;
}

function DigitCell({ digit, error, isFocused }: DigitCellProps): ReactElement {
  const boxStyle = useInputBoxStyle(error, isFocused);
  return (
    <View style={[boxStyle, styles.cell]}>
      <AppText variant="numberLarge" color="statValue">
        {digit}
      </AppText>
    </View>
  );
}

interface CodeFieldProps {
  value: string;
  error: string | undefined;
  onChange(code: string): void;
}

/** A cell for each digit, under one input that takes typing, pasting and autofill. */
export function CodeField({
  value,
  error,
  onChange,
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('account.code.label');
  return (
    <FieldFrame label={label} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <DigitCell
              key={index}
              digit={value[index]}
              error={error}
              isFocused={isFocused && index === value.length}
            />
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
          keyboardAppearance={dark ? 'dark' : 'light'}
          value={value}
          onChangeText={text => onChange(applyCodeInput(value, text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, minHeight: 60, justifyContent: 'center' },
  // iOS sends no touches to a view whose opacity is 0.01 or less. With tiny text, a
  // tap lands after the last digit.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, fontSize: 1 },
});
