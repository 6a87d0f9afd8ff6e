import type { AppleSignIn } from './appleSignIn';
import type { Billing } from './billing';
import type { AppLifecycle, Clock, Device } from './deviceServices';
import type { ApiEndpoint, Network } from './networkServices';
import type { NotificationService } from './notificationService';
import type {
  DateTimePicker,
  DocumentPicker,
  PhotoPicker,
} from './pickerServices';
import type { ShareSheet, ViewCapture } from './sharingServices';
import type {
  FileStorage,
  KeyValueStorage,
  SqlDriver,
} from './storageServices';

/** Everything that needs a phone. Each entry point passes its own implementation. */
export interface PlatformServices {
  clock: Clock;
  lifecycle: AppLifecycle;
  device: Device;
  network: Network;
  api: ApiEndpoint;
  appleSignIn: AppleSignIn;
  billing: Billing;
  sqlDriver: SqlDriver;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  files: FileStorage;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  dateTimePicker: DateTimePicker;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
  notifications: NotificationService;
}
