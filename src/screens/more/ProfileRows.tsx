import { useNavigation } from '@react-navigation/native';
import IdCard from 'lucide-react-native/icons/id-card';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';
import { usePlayers } from '@/hooks/usePlayers';
import { useActiveTeams } from '@/hooks/useTeams';

export function ProfileRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playerCount = usePlayers().length;
  const teamCount = useActiveTeams().length;
  return (
    <RowGroup>
      <MenuRow
        icon={IdCard}
        label={t('playerCard.listTitle')}
        value={String(playerCount)}
        onPress={() => navigation.navigate('PlayerList')}
      />
      <MenuRow
        icon={Shield}
        label={t('team.listTitle')}
        value={teamCount > 0 ? String(teamCount) : undefined}
        onPress={() => navigation.navigate('TeamList')}
      />
    </RowGroup>
  );
}
