import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { spacing } from '@/theme/tokens';

export function HomeEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isTaped style={styles.card}>
      <EmptyState title={t('home.emptyTitle')} body={t('home.emptyBody')}>
        <Button
          label={t('home.addGame')}
          onPress={() => navigation.navigate('GameEditor')}
        />
        <Button
          variant="secondary"
          label={t('schedule.add')}
          onPress={() => navigation.navigate('ScheduleEditor')}
        />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
});
