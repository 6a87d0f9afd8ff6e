import type { ComponentType } from 'react';

import type { Language } from '@/domain/settings';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; bytes: Uint8Array; extension: 'jpg' | 'png' }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  /** The photo is downsized so that neither side exceeds `maxSidePixels`. */
  pickPhoto(
    source: PhotoSource,
    maxSidePixels: number,
  ): Promise<PhotoPickResult>;
}

export interface PickedDocument {
  name: string;
  /** Known before reading, so that a caller can enforce a size limit first. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(kind: 'archive' | 'spreadsheet'): Promise<PickedDocument | null>;
}

export interface DateTimePickerOptions {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  language: Language;
}

export interface InlineDateTimePickerProps extends DateTimePickerOptions {
  accessibilityLabel: string;
  accentColor: string;
  isDark: boolean;
  onChange(value: Date): void;
}

/** Android presents its own dialog; iOS provides a view for the app to present. */
export type DateTimePicker =
  | {
      presentation: 'dialog';
      /** Resolves to null when the user cancels. */
      pickValue(options: DateTimePickerOptions): Promise<Date | null>;
    }
  | {
      presentation: 'inline';
      Picker: ComponentType<InlineDateTimePickerProps>;
    };
