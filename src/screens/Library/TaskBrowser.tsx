import { useFocusEffect } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { PeopleSheet } from '../../components/PeopleSheet/PeopleSheet';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SearchField } from '../../components/SearchField/SearchField';
import { hideToast } from '../../components/ToastHost/showToast';
import type { Consumer, Task } from '../../domain/types';
import { type AddedItems, useAddToLists } from '../../hooks/useAddToLists';
import type { StackParams } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectCanEdit } from '../../redux/selectors/session';
import {
  selectEntryTask,
  selectLibraryEntries,
} from '../../redux/selectors/tasks';
import { getTaskSearch } from './libraryResults';
import { ScheduleSheet } from './ScheduleSheet';
import { TaskGrid } from './TaskGrid';
import { TaskPreviewSheet } from './TaskPreviewSheet';

interface TaskBrowserProps {
  /** Whose list a task is added to. Without it, a sheet asks. */
  consumer?: Consumer;
  overline: string;
  footer?: ReactNode;
  onBack?(): void;
  onOpenEditor(params: StackParams['TaskEditor']): void;
}

interface TaskSheet {
  kind: 'preview' | 'people';
  entryKey: string;
}

export function TaskBrowser({
  consumer,
  overline,
  footer,
  onBack,
  onOpenEditor,
}: TaskBrowserProps): ReactNode {
  const entries = useAppSelector(selectLibraryEntries);
  const canEdit = useAppSelector(selectCanEdit);
  const [itemsToSchedule, setItemsToSchedule] = useState<AddedItems | null>(
    null,
  );
  const addToLists = useAddToLists(setItemsToSchedule);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const [sheet, setSheet] = useState<TaskSheet | null>(null);
  const sheetTask = useAppSelector(
    state => sheet && selectEntryTask(state, sheet.entryKey),
  );

  // The toast's "Set time" opens a sheet of this screen.
  useFocusEffect(useCallback(() => hideToast, []));

  // Stable callbacks let the memoized grid and cards skip renders.
  const openPreview = useCallback(
    (entryKey: string) => setSheet({ kind: 'preview', entryKey }),
    [],
  );
  const addTask = useCallback(
    (entryKey: string) => {
      if (consumer) {
        setSheet(null);
        addToLists([{ entryKey }], [consumer]);
      } else {
        setSheet({ kind: 'people', entryKey });
      }
    },
    [addToLists, consumer],
  );
  const createTask = useCallback(
    (title?: string) => onOpenEditor({ title }),
    [onOpenEditor],
  );

  function editTask(task: Task): void {
    setSheet(null);
    onOpenEditor({ taskId: task.id });
  }

  return (
    <Screen
      scrolling="custom"
      width="wide"
      footer={footer}
      header={
        <ScreenHeader
          overline={overline}
          title="Library"
          onBack={onBack}
          toolbar={
            // Focus builds the index, so that the first keystroke does not wait for it.
            <View onFocus={() => getTaskSearch(entries)}>
              <SearchField
                label="Search tasks"
                value={query}
                onChangeText={setQuery}
              />
            </View>
          }
        >
          {canEdit && (
            <Button icon={Plus} label="New" onPress={() => createTask()} />
          )}
        </ScreenHeader>
      }
    >
      <TaskGrid
        entries={entries}
        query={deferredQuery}
        consumer={consumer}
        onOpen={openPreview}
        onAdd={canEdit ? addTask : undefined}
        onCreate={canEdit ? createTask : undefined}
      />
      {sheetTask && sheet?.kind === 'preview' && (
        <TaskPreviewSheet
          task={sheetTask}
          onAdd={() => addTask(sheet.entryKey)}
          onEdit={() => editTask(sheetTask)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheetTask && sheet?.kind === 'people' && (
        <PeopleSheet
          title={`Add “${sheetTask.title}” for…`}
          confirmLabel="Add to list"
          onConfirm={consumers =>
            addToLists([{ entryKey: sheet.entryKey }], consumers)
          }
          onClose={() => setSheet(null)}
        />
      )}
      {itemsToSchedule && (
        <ScheduleSheet
          addedItems={itemsToSchedule}
          onClose={() => setItemsToSchedule(null)}
        />
      )}
    </Screen>
  );
}
