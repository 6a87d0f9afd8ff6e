import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { MAX_COUNT } from '@/domain/fields';
import { usePlatform } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { NumberField, type NumberFieldProps } from './NumberField';

interface StepperProps extends NumberFieldProps {
  maxValue?: number;
  step?: number;
}

/** A count with minus and plus buttons that also accepts typing. */
export function Stepper({
  maxValue = MAX_COUNT,
  step = 1,
  emptyValue = 0,
  ...props
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const name = props.fullName ?? props.label;
  const count = props.value || 0;

  function changeCount(delta: number): void {
    device.playHapticTick();
    props.onChange(Math.min(maxValue, Math.max(0, count + delta)));
  }

  return (
    <NumberField
      {...props}
      emptyValue={emptyValue}
      // The default dash would look like a second minus button.
      placeholder={String(emptyValue ?? '')}
      // On Android a centered single-line input takes every drag that starts on
      // it, so the form would not scroll.
      multiline={Platform.OS === 'android'}
      style={styles.input}
      leadingAccessory={
        <IconButton
          icon={Minus}
          label={t('common.decrease', { name })}
          color="onSurfaceVariant"
          size={18}
          disabled={props.value === 0 || props.value === null}
          onPress={() => changeCount(-step)}
          style={styles.button}
        />
      }
      trailingAccessory={
        <IconButton
          icon={Plus}
          label={t('common.increase', { name })}
          color="onSurfaceVariant"
          size={18}
          disabled={count >= maxValue}
          onPress={() => changeCount(step)}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { zIndex: 1 },
  input: {
    // Reaches under the buttons' padding, so that three digits fit at 320 pt.
    marginHorizontal: -spacing.md,
    paddingHorizontal: 0,
    textAlign: 'center',
    textAlignVertical: 'center',
  },
});
