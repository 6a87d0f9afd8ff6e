import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { FieldIllustration } from './illustrations/FieldIllustration';

interface EmptyStateProps {
  /** Replaces the field illustration. */
  icon?: LucideIcon;
  title: string;
  body: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  body,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="onPrimaryContainer" size={32} />
        </View>
      ) : (
        <FieldIllustration width={isShortScreen ? 120 : 220} />
      )}
      <View style={styles.text}>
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
    text: { gap: spacing.sm, maxWidth: 264 },
    actions: { alignSelf: 'stretch', gap: spacing.sm },
  }),
);
