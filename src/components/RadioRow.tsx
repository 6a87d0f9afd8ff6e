import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { SelectionProps } from './option';
import { Touchable } from './Touchable';

interface RadioRowProps<Value> extends SelectionProps<Value> {
  /** The style of each option's touch area. */
  optionStyle?: StyleProp<ViewStyle>;
  renderOption(label: string, isSelected: boolean): ReactNode;
}

/** A row of radio buttons, each drawn by `renderOption`. */
export function RadioRow<Value>({
  label,
  options,
  value,
  optionStyle,
  renderOption,
  onChange,
}: RadioRowProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.option, optionStyle]}
        >
          {renderOption(option.label, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: { justifyContent: 'center' },
});
