import { screen } from '@testing-library/react-native';

/** Returns the style that the stack's first screen passes to react-native-screens. */
export function getStatusBarStyle() {
  return screen.UNSAFE_root.find(node => 'statusBarStyle' in node.props).props
    .statusBarStyle;
}
