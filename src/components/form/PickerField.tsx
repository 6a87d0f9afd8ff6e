import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import {
  FieldFrame,
  type FieldFrameProps,
  useInputBoxStyle,
} from './FieldFrame';

interface PickerFieldProps extends FieldFrameProps {
  text: string;
  icon: LucideIcon;
  onPress(): void;
}

/** A field that shows its value and opens a picker when pressed. */
export function PickerField({
  text,
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const boxStyle = useInputBoxStyle(frameProps.error);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={t('common.labeledValue', {
          label: frameProps.label,
          value: text,
        })}
        onPress={onPress}
        style={[boxStyle, styles.box]}
      >
        <AppText numberOfLines={2} style={styles.text}>
          {text}
        </AppText>
        <Icon icon={icon} color="onSurfaceVariant" size={18} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, fontSize: 16 },
});
