import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { getStatusBarStyle } from '../support/statusBar';

test.each([
  ['classic', 'dark'],
  ['stadium', 'light'],
])('the %s theme has a %s status bar', async (theme, expectedStyle) => {
  const context = await renderApp();
  await screen.findByRole('tab', { name: 'Home' });

  await act(async () => context.settingsStore.setState({ theme }));

  expect(getStatusBarStyle()).toBe(expectedStyle);
});
