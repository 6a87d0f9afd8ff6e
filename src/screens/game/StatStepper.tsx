import type { ReactElement } from 'react';

import type { NumberFieldProps } from '@/components/form/NumberField';
import { Stepper } from '@/components/form/Stepper';
import { useSetting } from '@/hooks/useSetting';

interface StatStepperProps extends Omit<NumberFieldProps, 'label'> {
  statName: { label: string; name: string };
}

/** English labels a stat by abbreviation and name; a Korean name is short enough alone. */
export function StatStepper({
  statName,
  ...props
}: StatStepperProps): ReactElement {
  const [language] = useSetting('language');
  return (
    <Stepper
      {...props}
      label={language === 'ko' ? statName.name : statName.label}
      fullName={statName.name}
    />
  );
}
