import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { StackScreen } from '@/components/StackScreen';
import type { ScreenProps } from '@/navigation/routes';

import { useLicenses } from './useLicenses';

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactElement {
  const { t } = useTranslation();
  const entry = useLicenses().data?.[route.params.index];
  const text =
    entry &&
    (entry.text ?? t('about.licenseWithoutText', { license: entry.license }));
  return (
    <StackScreen title={t('about.license')}>
      {entry && (
        <Card isTaped>
          <IconRow icon={Scale} title={entry.name} body={entry.license} />
        </Card>
      )}
      {/* One view per paragraph, because iOS cannot draw a very tall text view. */}
      {text?.split('\n\n').map((paragraph, index) => (
        <AppText
          key={index}
          selectable
          variant="caption"
          color="onSurfaceVariant"
        >
          {paragraph}
        </AppText>
      ))}
    </StackScreen>
  );
}
