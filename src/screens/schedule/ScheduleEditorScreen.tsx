import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { Notice } from '@/components/Notice';
import {
  createScheduleEntrySchema,
  expandScheduleEntry,
  type ScheduleEntry,
} from '@/domain/scheduleEntry';
import { getDefaultStartTime } from '@/domain/scheduleTimes';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import {
  useCurrentMinute,
  useSaveSchedule,
  useScheduleDraft,
} from '@/hooks/useSchedules';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { ScreenProps } from '@/navigation/routes';
import type { ScheduleDraft } from '@/storage/scheduleDraft';

import { EventSection } from './EventSection';
import { createCalendarAction } from './scheduleNavigation';
import { TimingSection } from './TimingSection';

interface ScheduleFormProps {
  title: string;
  storedScheduleId: string | undefined;
  draft: ScheduleDraft;
  onSaved(entry: ScheduleEntry): void;
}

function ScheduleForm({
  title,
  storedScheduleId,
  draft,
  onSaved,
}: ScheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(() => storedScheduleId ?? createUuid());
  const { mutateAsync: saveSchedule } = useSaveSchedule();
  const editor = useEditor(createScheduleEntrySchema(useToday()), draft.entry);
  const isNew = storedScheduleId === undefined;
  return (
    <EditorScreen
      editor={editor}
      title={title}
      onSave={entry => saveSchedule({ id, entry })}
      onSaved={onSaved}
    >
      {draft.isCancelled && (
        <Notice icon={CloudRain} text={t('schedule.cancelledNotice')} />
      )}
      <EventSection editor={editor} isNew={isNew} />
      <TimingSection editor={editor} isNew={isNew} />
    </EditorScreen>
  );
}

export function ScheduleEditorScreen({
  navigation,
  route,
}: ScreenProps<'ScheduleEditor'>): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const { scheduleId, date = today } = route.params ?? {};
  const playerId = useSelectedPlayer().id;
  const time = getDefaultStartTime(date, useCurrentMinute());
  const draftQuery = useScheduleDraft({ scheduleId, playerId, date, time });
  const title = t(scheduleId ? 'schedule.editTitle' : 'schedule.newTitle');

  function showSavedSchedule(entry: ScheduleEntry): void {
    const count = expandScheduleEntry(entry).length;
    showSnackbar({ text: t('schedule.saved', { count }) });
    navigation.dispatch(createCalendarAction(entry.date));
  }

  return (
    <EditorLoader title={title} query={draftQuery}>
      {draft => (
        <ScheduleForm
          title={title}
          storedScheduleId={scheduleId}
          draft={draft}
          onSaved={showSavedSchedule}
        />
      )}
    </EditorLoader>
  );
}
