import { shallowEqual } from 'react-redux';
import type { DeviceProblem } from '../domain/deviceHealth';
import type { Consumer } from '../domain/types';
import { createArrayEquality } from '../redux/equality';
import { useAppSelector } from '../redux/hooks';
import { selectDeviceProblems } from '../redux/selectors/devices';

const areProblemListsEqual = createArrayEquality<DeviceProblem>(shallowEqual);

export function useDeviceProblems(consumer: Consumer): DeviceProblem[] {
  return useAppSelector(
    state => selectDeviceProblems(state, consumer),
    areProblemListsEqual,
  );
}
