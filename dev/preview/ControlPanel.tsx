import type { ReactElement } from 'react';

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

export function ControlPanel({
  controls,
}: {
  controls: PreviewControls;
}): ReactElement {
  return (
    <aside className="panel">
      <h2>Preview controls</h2>
      <button onClick={controls.loadSampleData}>Load sample data</button>
      <Toggle
        label="Deny permissions"
        onChange={controls.setPermissionsDenied}
      />
      <Toggle label="Database fails" onChange={controls.setDatabaseFailing} />
    </aside>
  );
}
