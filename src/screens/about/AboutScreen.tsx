import Cloud from 'lucide-react-native/icons/cloud';
import Code from 'lucide-react-native/icons/code';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { FieldIllustration } from '@/components/illustrations/FieldIllustration';
import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StackScreen } from '@/components/StackScreen';
import { usePlatform } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

const STORAGE_LOCATIONS = [
  { name: 'device', icon: Smartphone },
  { name: 'backup', icon: FileArchive },
  { name: 'server', icon: Cloud },
] as const;

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = usePlatform().device;
  return (
    <StackScreen title={t('about.title')}>
      <View style={styles.identity}>
        <FieldIllustration width={150} />
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText selectable variant="caption" color="onSurfaceVariant">
          {t('about.version', { version: appVersion })}
        </AppText>
      </View>
      <SectionHeader title={t('about.storageTitle')} />
      <Card style={styles.locations}>
        {STORAGE_LOCATIONS.map(({ name, icon }) => (
          <IconRow
            key={name}
            icon={icon}
            title={t(`about.storage.${name}.title`)}
            body={t(`about.storage.${name}.body`)}
          />
        ))}
      </Card>
      <RowGroup>
        <MenuRow
          icon={ShieldCheck}
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <MenuRow
          icon={FileText}
          label={t('terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <MenuRow
          icon={Code}
          label={t('about.licenses')}
          onPress={() => navigation.navigate('LicenseList')}
        />
      </RowGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  locations: { gap: spacing.lg },
  identity: { alignItems: 'center', gap: spacing.xs },
});
