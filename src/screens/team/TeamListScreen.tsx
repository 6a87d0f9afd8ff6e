import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BadgeRow } from '@/components/BadgeRow';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StackScreen } from '@/components/StackScreen';
import type { Team } from '@/domain/team';
import { useTeamsQuery } from '@/hooks/useTeams';
import { joinParts } from '@/i18n/describeLines';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { TeamBadge } from './TeamBadge';

function TeamRows({ teams }: { teams: Team[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {teams.map(team => (
        <BadgeRow
          key={team.id}
          badge={<TeamBadge team={team} />}
          title={joinParts([team.name, team.shortName])}
          subtitle={joinParts([
            t(`team.roles.${team.role}`),
            t('team.innings', { innings: team.inningsPerGame }),
            team.league,
          ])}
          onPress={() => navigation.navigate('TeamEditor', { teamId: team.id })}
        />
      ))}
    </RowGroup>
  );
}

function TeamSections({ teams }: { teams: Team[] }): ReactElement {
  const { t } = useTranslation();
  const archivedTeams = teams.filter(team => team.archived);
  if (teams.length === 0) {
    return (
      <EmptyState
        icon={Shield}
        title={t('team.emptyTitle')}
        body={t('team.emptyBody')}
      />
    );
  }
  return (
    <>
      <TeamRows teams={teams.filter(team => !team.archived)} />
      {archivedTeams.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('team.archived')} />
          <TeamRows teams={archivedTeams} />
        </View>
      )}
    </>
  );
}

export function TeamListScreen({
  navigation,
}: ScreenProps<'TeamList'>): ReactElement {
  const { t } = useTranslation();
  const teamsQuery = useTeamsQuery();
  return (
    <StackScreen
      title={t('team.listTitle')}
      footer={
        !teamsQuery.isError && (
          <Button
            icon={Plus}
            label={t('team.add')}
            onPress={() => navigation.navigate('TeamEditor')}
          />
        )
      }
    >
      <QueryContent query={teamsQuery}>
        {teams => <TeamSections teams={teams} />}
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
