import { useNavigation } from '@react-navigation/native';
import Table from 'lucide-react-native/icons/table';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';

/** Leads a player who has records elsewhere to the spreadsheet import or to Restore. */
export function ImportLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t('restore.fromHome')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('spreadsheet.sourceTitle')}
          actions={[
            {
              icon: Table,
              label: t('spreadsheet.fromSpreadsheet'),
              onPress: () => navigation.navigate('Spreadsheet'),
            },
            {
              icon: Upload,
              label: t('spreadsheet.fromBackup'),
              onPress: () => navigation.navigate('Restore'),
            },
          ]}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
