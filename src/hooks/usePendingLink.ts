import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { AppLink } from '../domain/links';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { updateRuntime } from '../redux/slices/runtimeSlice';

/** Calls `onToken` once with the token of an opened link, when the screen is focused. */
export function usePendingLink(
  kind: AppLink['kind'],
  onToken: (token: string) => void,
): void {
  const dispatch = useAppDispatch();
  const link = useAppSelector(state => state.runtime.pendingLink);
  const isFocused = useIsFocused();
  const handleToken = useEffectEvent(onToken);

  useEffect(() => {
    if (isFocused && link?.kind === kind) {
      dispatch(updateRuntime({ pendingLink: null }));
      handleToken(link.token);
    }
  }, [dispatch, isFocused, kind, link]);
}
