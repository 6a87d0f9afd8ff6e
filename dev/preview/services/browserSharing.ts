import { toBlob } from 'html-to-image';

import type {
  SharedFile,
  ShareOutcome,
  ShareSheet,
  ViewCapture,
} from '@/platform/sharingServices';

import { readBlob } from './browserPickers';

/** Downloads the file. */
export class BrowserShareSheet implements ShareSheet {
  outcome: ShareOutcome = 'shared';

  async deleteSharedFiles(): Promise<void> {}

  async shareFile({
    fileName,
    mimeType,
    bytes,
  }: SharedFile): Promise<ShareOutcome> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([bytes.slice()], { type: mimeType }),
    );
    link.download = fileName;
    link.click();
    return this.outcome;
  }
}

export const browserViewCapture: ViewCapture = {
  async captureView(view, widthPixels) {
    if (!(view instanceof HTMLElement)) {
      throw new Error('captureView expects a view rendered to the DOM.');
    }
    const blob = await toBlob(view, {
      pixelRatio: widthPixels / view.offsetWidth,
    });
    return readBlob(blob!);
  },
};
