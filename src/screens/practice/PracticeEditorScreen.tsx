import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { Field } from '@/components/form/Field';
import { PlayerField } from '@/components/form/PlayerField';
import type { PracticeFields } from '@/domain/practice';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import { useConfirmRecordSave } from '@/hooks/usePlayerSelection';
import { usePracticeFields, useSavePractice } from '@/hooks/usePractices';
import type { ScreenProps } from '@/navigation/routes';

import { createPracticeFormSchema } from './practiceForm';
import { SessionSection } from './SessionSection';
import { WorkloadSection } from './WorkloadSection';

interface PracticeFormProps {
  title: string;
  practiceId: string;
  initialFields: PracticeFields;
  onSaved(fields: PracticeFields): void;
}

function PracticeForm({
  title,
  practiceId,
  initialFields,
  onSaved,
}: PracticeFormProps): ReactElement {
  const { mutateAsync: savePractice } = useSavePractice();
  const editor = useEditor(createPracticeFormSchema(useToday()), initialFields);
  return (
    <EditorScreen
      editor={editor}
      title={title}
      onSave={fields => savePractice({ ...fields, id: practiceId })}
      onSaved={onSaved}
    >
      <Field editor={editor} name="playerId">
        {field => <PlayerField {...field} />}
      </Field>
      <SessionSection editor={editor} />
      <WorkloadSection editor={editor} />
    </EditorScreen>
  );
}

export function PracticeEditorScreen({
  navigation,
  route,
}: ScreenProps<'PracticeEditor'>): ReactElement {
  const { t } = useTranslation();
  const confirmSave = useConfirmRecordSave(t('practice.saved'));
  const { practiceId: storedPracticeId, scheduleId } = route.params ?? {};
  const [practiceId] = useState(() => storedPracticeId ?? createUuid());
  const fieldsQuery = usePracticeFields(storedPracticeId, {
    playerId: useSelectedPlayer().id,
    today: useToday(),
    scheduleId,
  });
  const title = t(
    storedPracticeId ? 'practice.editTitle' : 'practice.newTitle',
  );

  function showSavedPractice({ playerId }: PracticeFields): void {
    confirmSave(playerId);
    if (storedPracticeId) {
      navigation.popTo('PracticeDetail', { practiceId });
    } else {
      // `popTo` would close every screen above the detail of another practice.
      navigation.replace('PracticeDetail', { practiceId });
    }
  }

  return (
    <EditorLoader title={title} query={fieldsQuery}>
      {fields => (
        <PracticeForm
          title={title}
          practiceId={practiceId}
          initialFields={fields}
          onSaved={showSavedPractice}
        />
      )}
    </EditorLoader>
  );
}
