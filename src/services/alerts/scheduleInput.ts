import type { ScheduleInput } from '../../domain/notificationSchedule';
import { selectPersonRows } from '../../redux/selectors/day';
import { selectPhoneUsers } from '../../redux/selectors/session';
import { selectTasksById } from '../../redux/selectors/tasks';
import type { RootState } from '../../redux/store';

export function selectScheduleInput(
  state: RootState,
  now: number,
): ScheduleInput {
  return {
    people: selectPhoneUsers(state).map(consumer =>
      selectPersonRows(state, consumer),
    ),
    tasksById: selectTasksById(state),
    now,
  };
}
