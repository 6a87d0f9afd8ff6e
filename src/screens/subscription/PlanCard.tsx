import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { DashedDivider } from '@/components/Divider';
import { IconRow } from '@/components/IconRow';
import { spacing } from '@/theme/tokens';

import { PlanPrice } from './PlanPrice';

const BENEFITS = [
  { name: 'devices', icon: RefreshCw },
  { name: 'recovery', icon: Smartphone },
  { name: 'offline', icon: WifiOff },
] as const;

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isTaped style={styles.card}>
      <PlanPrice />
      <DashedDivider />
      {BENEFITS.map(({ name, icon }) => (
        <IconRow
          key={name}
          icon={icon}
          title={t(`subscription.benefits.${name}Title`)}
          body={t(`subscription.benefits.${name}Body`)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
