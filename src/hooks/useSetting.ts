import { useStore } from 'zustand';

import type { Settings } from '@/domain/settings';

import { useAppContext } from './useAppContext';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settingsStore } = useAppContext();
  const value = useStore(settingsStore, settings => settings[name]);
  return [value, newValue => settingsStore.setState({ [name]: newValue })];
}
