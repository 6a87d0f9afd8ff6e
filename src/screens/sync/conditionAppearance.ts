import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Merge from 'lucide-react-native/icons/merge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { SyncCondition } from '@/sync/syncCondition';
import type { ColorName } from '@/theme/palettes';

export const APPEARANCE_BY_CONDITION: Record<
  SyncCondition,
  { icon: LucideIcon; color: ColorName }
> = {
  signedOut: { icon: CloudOff, color: 'error' },
  notSubscribed: { icon: CloudOff, color: 'onSurfaceVariant' },
  question: { icon: Merge, color: 'practice' },
  downloading: { icon: CloudDownload, color: 'primary' },
  running: { icon: RefreshCw, color: 'primary' },
  offline: { icon: WifiOff, color: 'onSurfaceVariant' },
  timeout: { icon: CloudAlert, color: 'error' },
  server: { icon: CloudAlert, color: 'error' },
  cloudFull: { icon: CloudAlert, color: 'error' },
  device: { icon: CloudAlert, color: 'error' },
  hasProblems: { icon: CloudAlert, color: 'error' },
  pending: { icon: CloudUpload, color: 'practice' },
  synced: { icon: CloudCheck, color: 'primary' },
};
