import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Marks a sheet as open until the returned function is called. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(
  null,
);

/**
 * Renders the open sheets above `children` and hides `children` from screen
 * readers meanwhile. Paper's `Modal` hides only its own siblings, on iOS alone,
 * and inside a portal it has none.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <Portal.Host>
        <View
          aria-hidden={openSheetCount > 0}
          // Otherwise a change of `aria-hidden` reparents the native screens.
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
