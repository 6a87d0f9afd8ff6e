import { type NavigationAction, StackActions } from '@react-navigation/native';

import { toCalendarDate } from '@/domain/calendarDate';
import type { Schedule } from '@/domain/schedule';
import type { RootStackParamList } from '@/navigation/routes';

/** A push leaves an editor that is already open, and what was typed in it, as it is. */
function createPushAction<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
): NavigationAction {
  return StackActions.push(name, params);
}

/** Opens the record of `schedule`, or a prefilled editor if it has none. */
export function createRecordAction({
  id,
  kind,
  recordId,
}: Schedule): NavigationAction {
  if (recordId === null) {
    const editorName = kind === 'game' ? 'GameEditor' : 'PracticeEditor';
    return createPushAction(editorName, { scheduleId: id });
  }
  return kind === 'game'
    ? createPushAction('GameDetail', { gameId: recordId })
    : createPushAction('PracticeDetail', { practiceId: recordId });
}

/** Opens the calendar on `day`, a date or a timestamp. It defaults to today. */
export function createCalendarAction(day?: string): NavigationAction {
  const params: RootStackParamList['Main'] = {
    screen: 'Schedule',
    params: { date: day && toCalendarDate(day) },
  };
  return StackActions.popTo('Main', params);
}
