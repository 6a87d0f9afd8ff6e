import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlayers, useSelectedPlayer } from '@/hooks/usePlayers';
import { useSelectPlayer } from '@/hooks/usePlayerSelection';
import { getPlayerLabel } from '@/i18n/describePlayer';

import { Icon } from '../Icon';
import type { SelectionProps } from '../option';
import { OptionSheet } from '../OptionSheet';
import { SelectChip } from '../SelectChip';
import { Touchable } from '../Touchable';
import { PlayerAvatar } from './PlayerAvatar';
import { createPlayerOptions } from './playerOptions';

function usePlayerSelectionProps(): SelectionProps<string> {
  const { t } = useTranslation();
  return {
    label: t('playerCard.switcher'),
    options: createPlayerOptions(usePlayers()),
    value: useSelectedPlayer().id,
    onChange: useSelectPlayer(),
  };
}

/** Names the selected player and switches to another. Hidden with one player. */
export function PlayerSwitcher(): ReactNode {
  const selection = usePlayerSelectionProps();
  return selection.options.length > 1 && <SelectChip {...selection} />;
}

/** Switches the selected player, or opens the card if there is only one player. */
export function PlayerAvatarButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const player = useSelectedPlayer();
  const selection = usePlayerSelectionProps();
  const [isOpen, setIsOpen] = useState(false);
  const canSwitch = selection.options.length > 1;

  return (
    <>
      <Touchable
        aria-label={t('common.labeledValue', {
          label: canSwitch ? selection.label : t('playerCard.title'),
          value: getPlayerLabel(player),
        })}
        onPress={() =>
          canSwitch
            ? setIsOpen(true)
            : navigation.navigate('PlayerCard', { playerId: player.id })
        }
        style={styles.button}
      >
        <PlayerAvatar player={player} />
        {canSwitch && <Icon icon={ChevronDown} size={16} />}
      </Touchable>
      {isOpen && (
        <OptionSheet {...selection} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
