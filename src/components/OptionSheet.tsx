import type { ReactElement } from 'react';

import type { SelectionProps } from './option';
import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  onDismiss(): void;
}

export function OptionSheet<Value>({
  onChange,
  onDismiss,
  ...props
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={props.label} onDismiss={onDismiss}>
      <OptionList
        {...props}
        onChange={value => {
          onDismiss();
          onChange(value);
        }}
      />
    </Sheet>
  );
}
