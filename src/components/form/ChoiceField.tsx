import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Columns } from '../Columns';
import type { Option } from '../option';
import { ChoiceButton } from './ChoiceButton';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface ChoiceGridProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  /** Defaults to one row of equal buttons. `auto` sizes each by its label. */
  columnCount?: number | 'auto';
}

function ChoiceGrid<Value>({
  role,
  options,
  columnCount = options.length,
  selectedValues,
  onPress,
  ...frameProps
}: ChoiceGridProps<Value> & {
  role: 'radio' | 'checkbox';
  selectedValues: readonly (Value | null | undefined)[];
  onPress(value: Value): void;
}): ReactElement {
  const buttons = options.map(option => (
    <ChoiceButton
      key={String(option.value)}
      role={role}
      option={option}
      isSelected={selectedValues.includes(option.value)}
      onPress={() => onPress(option.value)}
    />
  ));
  return (
    <FieldFrame {...frameProps}>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={frameProps.label}
      >
        {columnCount === 'auto' ? (
          <View style={styles.autoRow}>{buttons}</View>
        ) : (
          <Columns columnCount={columnCount} gap={spacing.sm} fillsLastRow>
            {buttons}
          </Columns>
        )}
      </View>
    </FieldFrame>
  );
}

interface ChoiceFieldProps<Value> extends ChoiceGridProps<Value> {
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function ChoiceField<Value>({
  value,
  onChange,
  ...props
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <ChoiceGrid
      {...props}
      role="radio"
      selectedValues={[value]}
      onPress={onChange}
    />
  );
}

interface MultipleChoiceFieldProps<Value> extends ChoiceGridProps<Value> {
  /** In the order in which they were chosen. */
  value: Value[];
  onChange(values: Value[]): void;
}

export function MultipleChoiceField<Value>({
  value: values,
  onChange,
  ...props
}: MultipleChoiceFieldProps<Value>): ReactElement {
  return (
    <ChoiceGrid
      {...props}
      role="checkbox"
      selectedValues={values}
      onPress={pressedValue =>
        onChange(
          values.includes(pressedValue)
            ? values.filter(value => value !== pressedValue)
            : [...values, pressedValue],
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  autoRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
