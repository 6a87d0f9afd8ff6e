import { readFile } from 'node:fs/promises';
import path from 'node:path';

import JSZip from 'jszip';

import type { AppDriver } from './AppDriver';

export function readFixtureBackup() {
  return readFile(
    path.join(__dirname, '../../__tests__/fixtures/format-1.zip'),
  );
}

export function createUnrelatedZip() {
  return new JSZip()
    .file('notes.txt', 'Bring the bats.')
    .generateAsync({ type: 'nodebuffer' });
}

export async function openDataScreen(app: AppDriver, name) {
  await app.openTab('More');
  await app.pressRow(app.t(`${name}.title`));
}

/** Presses "Back up now" and returns the downloaded file. */
export async function downloadBackup(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await app.pressButton(app.t('backup.start'));
  return readFile(await (await download).path());
}

export async function chooseBackupFile(
  app: AppDriver,
  buffer,
  buttonLabel = app.t('restore.chooseFile'),
) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonLabel);
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer };
  await (await chooser).setFiles(file);
}
