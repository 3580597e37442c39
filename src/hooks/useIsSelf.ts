import type { Consumer } from '../domain/types';
import { useAppSelector } from '../redux/hooks';
import { selectIsSelf } from '../redux/selectors/self';

/** True when `consumer` is the account holder, whom screens address as "you". */
export function useIsSelf(consumer: Consumer): boolean {
  return useAppSelector(state => selectIsSelf(state, consumer));
}
