import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DeleteButton } from '@/components/DeleteButton';
import { OptionList } from '@/components/OptionList';
import { createPlayerOptions } from '@/components/player/playerOptions';
import { Sheet } from '@/components/Sheet';
import type { Player } from '@/domain/player';
import {
  useDeletePlayer,
  usePlayerRecordCounts,
} from '@/hooks/usePlayerDeletion';
import { findPlayerOrDefault, usePlayers } from '@/hooks/usePlayers';
import { joinParts } from '@/i18n/describeLines';

interface ReassignButtonProps {
  body: string;
  targets: Player[];
  onConfirm(target: Player): void;
}

function ReassignButton({
  body,
  targets,
  onConfirm,
}: ReassignButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [chosenId, setChosenId] = useState('');
  const target = findPlayerOrDefault(targets, chosenId) ?? targets[0];
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <Button
        variant="dangerText"
        label={t('playerCard.deletion.button')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && target && (
        <Sheet
          title={t('playerCard.deletion.blockedTitle')}
          onDismiss={closeSheet}
        >
          <AppText color="onSurfaceVariant">{body}</AppText>
          <View>
            <AppText variant="captionStrong">
              {t('playerCard.deletion.target')}
            </AppText>
            <OptionList
              label={t('playerCard.deletion.target')}
              options={createPlayerOptions(targets)}
              value={target.id}
              onChange={setChosenId}
            />
          </View>
          <Button
            variant="danger"
            label={t('playerCard.deletion.confirmMove')}
            onPress={() => {
              closeSheet();
              onConfirm(target);
            }}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

interface DeletePlayerButtonProps {
  player: Player;
  onConfirmed(): void;
}

/** Asks for confirmation, and for another player to take the records if there are any. */
export function DeletePlayerButton({
  player,
  onConfirmed,
}: DeletePlayerButtonProps): ReactNode {
  const { t } = useTranslation();
  const otherPlayers = usePlayers().filter(({ id }) => id !== player.id);
  const counts = usePlayerRecordCounts(player.id).data;
  const deletePlayer = useDeletePlayer(player.id);

  function confirmDeletion(target?: Player): void {
    onConfirmed();
    deletePlayer(target);
  }

  if (otherPlayers.length === 0) {
    return (
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('playerCard.deletion.lastCard')}
      </AppText>
    );
  }
  if (!counts) {
    return null;
  }
  const records = joinParts([
    counts.game > 0 && t('playerCard.deletion.games', { count: counts.game }),
    counts.practice > 0 &&
      t('playerCard.deletion.practices', { count: counts.practice }),
  ]);
  return records === '' ? (
    <DeleteButton
      label={t('playerCard.deletion.button')}
      confirmTitle={t('playerCard.deletion.title')}
      confirmBody={t('playerCard.deletion.body', { name: player.name })}
      onDelete={() => confirmDeletion()}
    />
  ) : (
    <ReassignButton
      body={t('playerCard.deletion.blockedBody', {
        name: player.name,
        records,
      })}
      targets={otherPlayers}
      onConfirm={confirmDeletion}
    />
  );
}
