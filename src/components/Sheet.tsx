import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceAnimation } from '@/hooks/useEntranceAnimation';
import { radius, SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';

interface SheetProps {
  title: string;
  children: ReactNode;
  onDismiss(): void;
}

/**
 * A bottom sheet, open while it is mounted. It is a portal rather than a native
 * modal, so a picker or share sheet can be presented as it closes. Its children
 * are rendered outside the navigator and cannot use navigation hooks.
 */
export function Sheet({
  title,
  children,
  onDismiss,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceAnimation();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={onDismiss}
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, entranceStyle]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <AppText role="heading" variant="subtitle" style={styles.title}>
            {title}
          </AppText>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
    sheet: {
      maxHeight: '90%',
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    dialog: { flexShrink: 1 },
    title: {
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: spacing.xxl,
      paddingBottom: spacing.sm,
    },
    content: { paddingHorizontal: SCREEN_MARGIN, gap: spacing.md },
  }),
);
