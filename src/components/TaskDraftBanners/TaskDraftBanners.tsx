import { useIsFocused, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectCanEdit } from '../../redux/selectors/session';
import { selectTaskDrafts } from '../../redux/selectors/tasks';
import { Banner } from '../Banner/Banner';

/** Links to each task draft that a restart or the idle return to Talking Pictures interrupted. */
export function TaskDraftBanners(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const drafts = useAppSelector(state =>
    isFocused && selectCanEdit(state) ? selectTaskDrafts(state) : null,
  );
  return drafts?.map(({ key, params, task }) => (
    <Banner
      key={key}
      tone="warning"
      icon={Pencil}
      message={
        task.title.trim()
          ? `“${task.title.trim()}” isn't saved yet.`
          : "Your new task isn't saved yet."
      }
      action={{
        label: 'Keep editing',
        onPress: () => navigation.navigate('TaskEditor', params),
      }}
    />
  ));
}
