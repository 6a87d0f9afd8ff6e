import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Chip } from '../Chip';
import { InputField, type InputFieldProps } from './InputField';

const MAX_SUGGESTION_COUNT = 6;

interface TextFieldProps extends Omit<InputFieldProps, 'value' | 'onChange'> {
  value: string | null;
  /** Earlier entries, best first. Those that contain the typed text are offered. */
  suggestions?: readonly string[];
  onChange(value: string): void;
}

export function TextField({
  value,
  suggestions = [],
  onChange,
  ...props
}: TextFieldProps): ReactElement {
  const [wasSuggestionChosen, setWasSuggestionChosen] = useState(false);
  const searchText = (value ?? '').trim().toLowerCase();
  const matches = suggestions
    .filter(text => text !== value && text.toLowerCase().includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={styles.field}>
      <InputField
        {...props}
        value={value ?? ''}
        onChangeText={text => {
          setWasSuggestionChosen(false);
          onChange(text);
        }}
      />
      {matches.length > 0 && !wasSuggestionChosen && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.suggestionRow}
          contentContainerStyle={styles.suggestions}
        >
          {matches.map(text => (
            <Chip
              key={text}
              label={text}
              onPress={() => {
                setWasSuggestionChosen(true);
                onChange(text);
              }}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  // Scrolls to the edges of the enclosing card.
  suggestionRow: { marginHorizontal: -spacing.lg },
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
