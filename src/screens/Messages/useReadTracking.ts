import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectRecentMessages,
  selectUnreadMessages,
} from '../../redux/selectors/messages';
import { setReadSequence } from '../../redux/slices/readSequencesSlice';

/** Marks messages as read while the thread is visible. Returns the id of the first that was unread when it appeared. */
export function useReadTracking(teamId: string): string | undefined {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  const sequence = useAppSelector(
    state => selectRecentMessages(state, teamId)[0]?.sequence ?? 0,
  );
  const firstUnreadId = useAppSelector(
    state => selectUnreadMessages(state, teamId).at(-1)?.id,
  );

  const [snapshot, setSnapshot] = useState({ isVisible, firstUnreadId });
  if (snapshot.isVisible !== isVisible) {
    setSnapshot({ isVisible, firstUnreadId });
  }

  useEffect(() => {
    if (isVisible) {
      dispatch(setReadSequence({ teamId, sequence }));
    }
  }, [dispatch, isVisible, sequence, teamId]);

  return snapshot.firstUnreadId;
}
