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
  const text = useEditorSnapshot(editor, () =>
    getHints(editor.form.getValues())
      .map(hint => t(`game.hints.${hint}`))
      .join('\n'),
  );
  return text !== '' && <Notice icon={Lightbulb} text={text} />;
}
