import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { StackScreen } from '@/components/StackScreen';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

/** Shows the terms of use or the privacy policy, according to its route. */
export function LegalScreen({
  route,
}: ScreenProps<'Terms' | 'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const area = route.name === 'Terms' ? 'terms' : 'privacy';
  const sections: Record<string, { title: string; body: string }> = t(
    `${area}.sections`,
    { returnObjects: true },
  );
  return (
    <StackScreen title={t(`${area}.title`)}>
      <Card isTaped>
        <AppText variant="bodyStrong">{t(`${area}.summary`)}</AppText>
      </Card>
      {Object.values(sections).map(({ title, body }) => (
        <View key={title} style={styles.section}>
          <SectionHeader title={title} />
          <AppText color="onSurfaceVariant">{body}</AppText>
        </View>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.xs },
});
