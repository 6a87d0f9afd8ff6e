import { NavigationContext } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useEntranceAnimation } from '@/hooks/useEntranceAnimation';
import { MIN_TOUCH_SIZE, radius, SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { RegisterSheetContext } from './SheetHost';

/** The part of the backdrop below the status bar, where a press closes a tall sheet. */
const MIN_BACKDROP_HEIGHT = MIN_TOUCH_SIZE + spacing.sm;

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
  // Not a percentage: on iOS, Paper applies `maxHeight` inside a view that is
  // sized by the content, which would clip every sheet.
  const maxHeight =
    useSafeAreaFrame().height - insets.top - MIN_BACKDROP_HEIGHT;
  const registerSheet = useContext(RegisterSheetContext);
  const navigation = useContext(NavigationContext);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => registerSheet?.(), [registerSheet]);
  // A pressed reminder can open another screen, which the sheet would cover.
  useEffect(
    () => navigation?.addListener('blur', () => onDismiss()),
    [navigation, onDismiss],
  );

  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={onDismiss}
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, { maxHeight }, entranceStyle]}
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
      flexShrink: 1,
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
