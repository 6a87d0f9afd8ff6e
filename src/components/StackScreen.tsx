import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  type ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenBackground } from './ScreenBackground';
import { ScreenContent } from './ScreenContent';
import { SnackbarSlot } from './SnackbarSlot';

interface StackScreenProps {
  title: string;
  /** Up to two icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when `children` is a list that does its own scrolling. */
  isScrollable?: boolean;
  scrollViewRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The frame of a pushed screen: a header with Back, a body and a footer. */
export function StackScreen({
  title,
  actions,
  footer,
  isScrollable = true,
  scrollViewRef,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const ownScrollViewRef = useRef<ScrollView>(null);
  const activeScrollViewRef = scrollViewRef ?? ownScrollViewRef;
  const scrollProps = useFocusedInputScroll(
    activeScrollViewRef,
    useIsFocused(),
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenBackground>
        <View style={styles.header}>
          <View style={styles.headerSide}>
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              size={26}
              onPress={navigation.goBack}
            />
          </View>
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={[styles.headerSide, styles.actions]}>{actions}</View>
        </View>
        {isScrollable ? (
          <ScreenContent
            ref={activeScrollViewRef}
            {...scrollProps}
            contentContainerStyle={
              !footer && { paddingBottom: bottomInset + spacing.xxl }
            }
          >
            {children}
          </ScreenContent>
        ) : (
          children
        )}
        <SnackbarSlot bottomInset={footer ? 0 : bottomInset} />
        {footer && (
          <View
            style={[
              styles.footer,
              { paddingBottom: Math.max(bottomInset, spacing.md) },
            ]}
          >
            {footer}
          </View>
        )}
      </ScreenBackground>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
    },
    headerSide: {
      flexGrow: 1,
      flexShrink: 0,
      flexBasis: MIN_TOUCH_SIZE,
      flexDirection: 'row',
    },
    actions: { justifyContent: 'flex-end' },
    title: { flexShrink: 1 },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.surface,
    },
  }),
);
