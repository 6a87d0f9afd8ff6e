import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon } from './Icon';
import type { SelectionProps } from './option';
import { Touchable } from './Touchable';

export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Fragment key={String(option.value)}>
            {index > 0 && <Divider />}
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.row}
            >
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'primary' : 'onSurface'}
                style={styles.label}
              >
                {option.label}
              </AppText>
              {isSelected && <Icon icon={Check} color="primary" size={20} />}
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
