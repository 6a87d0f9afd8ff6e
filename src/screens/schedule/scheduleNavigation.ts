import { type NavigationAction, StackActions } from '@react-navigation/native';

import { toCalendarDate } from '@/domain/calendarDate';
import type { Schedule } from '@/domain/schedule';
import type { RootStackParamList } from '@/navigation/routes';

type RecordRoute =
  | ['GameEditor', { scheduleId: string }]
  | ['PracticeEditor', { scheduleId: string }]
  | ['GameDetail', { gameId: string }]
  | ['PracticeDetail', { practiceId: string }];

/** Returns the route of the record of `schedule`, or of a prefilled editor if it has none. */
export function getRecordRoute({ id, kind, recordId }: Schedule): RecordRoute {
  if (recordId === null) {
    const editorName = kind === 'game' ? 'GameEditor' : 'PracticeEditor';
    return [editorName, { scheduleId: id }];
  }
  return kind === 'game'
    ? ['GameDetail', { gameId: recordId }]
    : ['PracticeDetail', { practiceId: recordId }];
}

/** Opens the calendar on `day`, a date or a timestamp. It defaults to today. */
export function createCalendarAction(day?: string): NavigationAction {
  const params: RootStackParamList['Main'] = {
    screen: 'Schedule',
    params: { date: day && toCalendarDate(day) },
  };
  return StackActions.popTo('Main', params);
}
