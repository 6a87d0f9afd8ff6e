import type { ScheduleEntry } from '@/domain/scheduleEntry';
import type { Editor } from '@/hooks/useEditor';

export interface ScheduleSectionProps {
  editor: Editor<ScheduleEntry, ScheduleEntry>;
  isNew: boolean;
}
