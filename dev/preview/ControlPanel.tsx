import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SessionStore } from '@/stores/sessionStore';

import { PURCHASE_OUTCOMES } from '../fakes/FakeBilling';
import { SUBSCRIPTION_STATUSES } from '../fakes/fakeReceipt';
import type { PreviewControls } from './previewControls';

interface ToggleProps {
  label: string;
  onChange(isOn: boolean): void;
}

function Toggle({ label, onChange }: ToggleProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

interface SelectProps<Value> {
  label: string;
  options: readonly Value[];
  value?: Value;
  disabled?: boolean;
  onChange(value: Value): void;
}

function Select<Value extends string>({
  label,
  options,
  onChange,
  ...props
}: SelectProps<Value>): ReactElement {
  return (
    <label className="select">
      {label}
      <select
        {...props}
        onChange={event => onChange(event.target.value as Value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface ControlPanelProps {
  controls: PreviewControls;
  sessionStore: SessionStore;
}

export function ControlPanel({
  controls,
  sessionStore,
}: ControlPanelProps): ReactElement {
  const account = useStore(sessionStore, state => state.account);
  return (
    <aside className="panel">
      <h2>Preview controls</h2>
      <button onClick={controls.loadSampleData}>Load sample data</button>
      <Toggle label="Offline" onChange={controls.setOffline} />
      <Toggle
        label="Deny permissions"
        onChange={controls.setPermissionsDenied}
      />
      <Toggle label="Database fails" onChange={controls.setDatabaseFailing} />
      <Select
        label={account ? 'Billing status' : 'Billing status (sign in first)'}
        options={SUBSCRIPTION_STATUSES}
        value={account?.subscriptionStatus ?? 'none'}
        disabled={!account}
        onChange={controls.setBillingStatus}
      />
      <Select
        label="Next purchase"
        options={PURCHASE_OUTCOMES}
        onChange={controls.setPurchaseOutcome}
      />
      <p>
        Any e-mail address signs in. The API prints its code in the terminal.
      </p>
    </aside>
  );
}
