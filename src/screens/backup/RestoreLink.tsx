import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

export function RestoreLink({ label }: { label: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      label={label}
      onPress={() => navigation.navigate('Restore')}
    />
  );
}
