import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { getSelectedLabel, type SelectionProps } from './option';
import { OptionSheet } from './OptionSheet';

interface SelectChipProps<Value> extends SelectionProps<Value> {
  /** A short text that the chip shows while `value` is undefined. */
  placeholder?: string;
}

/** A chip that shows the selected option and opens a sheet to change it. */
export function SelectChip<Value>({
  placeholder,
  ...props
}: SelectChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = getSelectedLabel(props);
  return (
    <>
      <Chip
        aria-label={t('common.labeledValue', {
          label: props.label,
          value: selectedLabel,
        })}
        label={(props.value === undefined && placeholder) || selectedLabel}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && <OptionSheet {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
