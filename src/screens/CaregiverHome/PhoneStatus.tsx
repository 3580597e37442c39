import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { DeviceProblemPill } from '../../components/DeviceProblemPill/DeviceProblemPill';
import { mayHaveUnsentCompletions } from '../../domain/deviceHealth';
import type { Consumer } from '../../domain/types';
import { useDeviceProblems } from '../../hooks/useDeviceProblems';
import { useAppSelector } from '../../redux/hooks';
import { selectDayItems } from '../../redux/selectors/day';
import { selectSyncDescription } from '../../redux/selectors/devices';
import { selectConsumerRows } from '../../redux/selectors/rows';

export function PhoneStatus({ consumer }: { consumer: Consumer }): ReactNode {
  const problems = useDeviceProblems(consumer);
  const syncDescription = useAppSelector(state =>
    selectSyncDescription(state, consumer),
  );
  const mayBeDone = useAppSelector(
    state =>
      selectDayItems(state, consumer).some(({ isOverdue }) => isOverdue) &&
      mayHaveUnsentCompletions(
        selectConsumerRows(state, 'devices', consumer.id),
        state.runtime.minute,
      ),
  );
  return (
    <>
      {mayBeDone && (
        <AppText variant="caption">
          This may be done already. The phone hasn't synced lately, so ask
          before you remind.
        </AppText>
      )}
      {problems.map(problem => (
        <DeviceProblemPill key={problem.kind} problem={problem} />
      ))}
      {syncDescription && (
        <AppText variant="caption" color="mutedText">
          {syncDescription}
        </AppText>
      )}
    </>
  );
}
