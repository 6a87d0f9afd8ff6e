import type { View } from 'react-native';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** `unknown` means that the platform cannot tell a share from a dismissal. */
export type ShareOutcome = 'shared' | 'dismissed' | 'unknown';

export interface ShareSheet {
  shareFile(file: SharedFile): Promise<ShareOutcome>;
  /** Removes the copy that the last share may have left on the device. */
  deleteSharedFiles(): Promise<void>;
}

export interface ViewCapture {
  /** Returns a PNG of `view`, `widthPixels` wide, at the view's aspect ratio. */
  captureView(view: View, widthPixels: number): Promise<Uint8Array>;
}
