import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { LineHint } from '@/domain/lineHints';
import { useEditorSnapshot } from '@/hooks/useEditor';

import type { GameFormValues, GameSectionProps } from './gameForm';

interface LineHintsProps extends GameSectionProps {
  getHints(values: GameFormValues): LineHint[];
}

export function LineHints({ editor, getHints }: LineHintsProps): ReactNode {
  const { t } = useTranslation();
  // One string, because a snapshot must be a primitive.
  const text = useEditorSnapshot(editor, () =>
    getHints(editor.form.getValues())
      .map(hint => t(`game.hints.${hint}`))
      .join('\n'),
  );
  return (
    text !== '' &&
    text
      .split('\n')
      .map(line => <Notice key={line} icon={Lightbulb} text={line} />)
  );
}
