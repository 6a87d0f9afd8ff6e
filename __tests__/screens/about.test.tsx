import { screen } from '@testing-library/react-native';

import { PACKAGES } from '@/screens/about/licenses.generated';

import { dependencies } from '../../package.json';
import { openTab, pressButton, renderApp } from '../support/renderApp';

async function openAbout() {
  await renderApp();
  await openTab('More');
  await pressButton(/^About/);
}

test("About shows the app's version", async () => {
  await openAbout();

  expect(await screen.findByText('Version 1.0.0')).toBeOnTheScreen();
});

test.each([
  ['Privacy policy', 'Deleting your data'],
  ['Terms of use', 'The sync subscription'],
])('%s opens from About', async (title, sectionTitle) => {
  await openAbout();

  await pressButton(title);

  expect(
    await screen.findByRole('heading', { name: sectionTitle }),
  ).toBeOnTheScreen();
});

test('a row of the license list opens its text', async () => {
  await openAbout();
  await pressButton('Open-source licenses');

  await pressButton(/Pretendard/);

  expect(
    await screen.findByText(/Reserved Font Name Pretendard/),
  ).toBeOnTheScreen();
});

test('the license list has every production dependency', () => {
  expect(PACKAGES.map(([name]) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
