export interface Option<Value> {
  value: Value;
  label: string;
  /** Read by screen readers when `label` is an abbreviation. */
  accessibilityLabel?: string;
}

export function createOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Option<Value>[] {
  return values.map(value => ({ value, label: getLabel(value) }));
}

/** The props of a control that selects one of `options`. */
export interface SelectionProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function getSelectedLabel<Value>({
  options,
  value,
}: Pick<SelectionProps<Value>, 'options' | 'value'>): string {
  return options.find(option => option.value === value)?.label ?? '';
}
