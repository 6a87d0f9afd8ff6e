import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useFontScale } from '@/theme/fontScaling';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { FieldIllustration } from './illustrations/FieldIllustration';

/** At the default text size. */
const MAX_TEXT_WIDTH = 264;

interface EmptyStateProps {
  /** Replaces the field illustration. */
  icon?: LucideIcon;
  /** Tints `icon` as a failure. */
  isError?: boolean;
  title: string;
  body: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  isError = false,
  title,
  body,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const maxTextWidth = MAX_TEXT_WIDTH * useFontScale();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.iconCircle, isError && styles.errorCircle]}>
          <Icon
            icon={icon}
            color={isError ? 'error' : 'onPrimaryContainer'}
            size={32}
          />
        </View>
      ) : (
        <FieldIllustration width={isShortScreen ? 120 : 220} />
      )}
      <View style={[styles.text, { maxWidth: maxTextWidth }]}>
        <AppText role="heading" variant="subtitle" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {body}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xl,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.lg,
    },
    iconCircle: {
      padding: spacing.xl,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
    errorCircle: { backgroundColor: colors.errorContainer },
    text: { gap: spacing.sm },
    actions: { alignSelf: 'stretch', gap: spacing.sm },
  }),
);
