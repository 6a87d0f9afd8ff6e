import { screen } from '@testing-library/react-native';

import * as fieldFrameModule from '@/components/form/FieldFrame';

import { pressButton, renderApp, typeText } from '../support/renderApp';
import { buildGame } from '../support/testContext';

/** Every field renders a FieldFrame, so its calls name the fields that rendered. */
async function listFieldsRenderedBy(action) {
  const frameSpy = jest.mocked(fieldFrameModule.FieldFrame);
  frameSpy.mockClear();
  await action();
  return [...new Set(frameSpy.mock.calls.map(([props]) => props.label))].sort();
}

jest.mock('@/components/form/FieldFrame', () => {
  const actual = jest.requireActual('@/components/form/FieldFrame');
  return { ...actual, FieldFrame: jest.fn(actual.FieldFrame) };
});

beforeEach(async () => {
  await renderApp({ game: [buildGame({ venue: 'Nanji' })] });
  await pressButton('Add game');
  // The suggestions are the last data that the editor loads.
  await screen.findByRole('button', { name: 'Nanji' });
});

test('a stepper tap re-renders only its own field', async () => {
  expect(
    await listFieldsRenderedBy(() => pressButton('Increase Stolen bases')),
  ).toEqual(['SB']);
});

test('a stepper tap also re-renders the field whose error it changes', async () => {
  await typeText('Plate appearances', '4');
  await typeText('Hits', '1');

  expect(
    await listFieldsRenderedBy(() => pressButton('Increase At-bats')),
  ).toEqual(['AB', 'H']);
});
