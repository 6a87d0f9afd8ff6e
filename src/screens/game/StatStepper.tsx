import type { ReactElement } from 'react';

import type { NumberFieldProps } from '@/components/form/NumberField';
import { Stepper } from '@/components/form/Stepper';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useSetting } from '@/hooks/useSetting';

interface StatStepperProps extends Omit<NumberFieldProps, 'label'> {
  statName: { label: string; name: string };
}

/** Labels a stat by its name, after its abbreviation in English if there is room. */
export function StatStepper({
  statName,
  ...props
}: StatStepperProps): ReactElement {
  const [language] = useSetting('language');
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Stepper
      {...props}
      label={
        language === 'ko' || isNarrowScreen ? statName.name : statName.label
      }
      fullName={statName.name}
    />
  );
}
