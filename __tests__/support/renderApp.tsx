import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from '@/AppShell';

import type { RecordInputs } from '../../dev/fakes/seedRecords';
import { wrapAmbientTimersInAct } from './ambientTimers';
import { createTestContext } from './testContext';

wrapAmbientTimersInAct();

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function renderContext(context) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppShell context={context} />
    </SafeAreaProvider>,
  );
}

/** Renders the whole app over `records` and returns its context. */
export async function renderApp(records: RecordInputs = {}) {
  const context = await createTestContext(records);
  renderContext(context);
  return context;
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
