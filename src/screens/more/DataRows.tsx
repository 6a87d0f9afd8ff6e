import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Table from 'lucide-react-native/icons/table';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';
import { useLastBackupLabel } from '@/screens/backup/useLastBackupLabel';

export function DataRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupLabel = useLastBackupLabel();
  return (
    <RowGroup>
      <MenuRow
        icon={Download}
        label={t('backup.title')}
        value={lastBackupLabel}
        onPress={() => navigation.navigate('Backup')}
      />
      <MenuRow
        icon={Upload}
        label={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
      <MenuRow
        icon={Table}
        label={t('spreadsheet.title')}
        value={t('spreadsheet.menuValue')}
        onPress={() => navigation.navigate('Spreadsheet')}
      />
    </RowGroup>
  );
}
