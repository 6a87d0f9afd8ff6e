import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { getSelectedLabel, type SelectionProps } from '../option';
import { OptionSheet } from '../OptionSheet';
import { PickerField } from './PickerField';

export function SelectField<Value>({
  error,
  ...props
}: SelectionProps<Value> & { error?: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={props.label}
        error={error}
        text={getSelectedLabel(props)}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
