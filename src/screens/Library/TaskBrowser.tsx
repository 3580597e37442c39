import { type ReactNode, useMemo, useState } from 'react';
import searchIllustration from '../../../assets/illustrations/search.png';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { PeopleSheet } from '../../components/PeopleSheet/PeopleSheet';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { SearchField } from '../../components/SearchField/SearchField';
import { useTheme } from '../../context/ThemeContext';
import {
  createTaskSearch,
  matchesFilters,
  type TaskFilters,
} from '../../domain/taskSearch';
import type { Consumer, Task } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectCanEdit } from '../../redux/selectors/session';
import { selectLibraryTasks } from '../../redux/selectors/tasks';
import { FilterBar } from './FilterBar';
import { TaskCard } from './TaskCard';
import { TaskPreviewSheet } from './TaskPreviewSheet';
import { useAddToLists } from './useAddToLists';

const MIN_CARD_WIDTH = 134;
const NO_FILTERS: TaskFilters = { ageBand: null, setting: null };

interface TaskBrowserProps {
  /** Whose list a task is added to. Without it, a sheet asks. */
  consumer?: Consumer;
  header: ReactNode;
  footer?: ReactNode;
}

export function TaskBrowser({
  consumer,
  header,
  footer,
}: TaskBrowserProps): ReactNode {
  const { textScale } = useTheme();
  const tasks = useAppSelector(selectLibraryTasks);
  const canEdit = useAppSelector(selectCanEdit);
  const addToLists = useAddToLists();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    ageBand: consumer?.age_band ?? null,
  });
  const [previewTask, setPreviewTask] = useState<Task | null>(null);
  const [unassignedTask, setUnassignedTask] = useState<Task | null>(null);

  const searchTasks = useMemo(() => createTaskSearch(tasks), [tasks]);
  const results = useMemo(
    () => searchTasks(query).filter(task => matchesFilters(task, filters)),
    [filters, query, searchTasks],
  );

  function addTask(task: Task): void {
    setPreviewTask(null);
    if (consumer) {
      addToLists([task], [consumer]);
    } else {
      setUnassignedTask(task);
    }
  }

  function clearSearch(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  const onAdd = canEdit ? addTask : undefined;
  return (
    <Screen
      scrolling="custom"
      width="wide"
      footer={footer}
      header={
        <>
          {header}
          <SearchField
            label="Search tasks"
            value={query}
            onChangeText={setQuery}
          />
          <FilterBar filters={filters} onChange={setFilters} />
        </>
      }
    >
      <ScreenList
        data={results}
        keyExtractor={task => task.id}
        renderItem={({ item }) => (
          <TaskCard
            task={item}
            consumerId={consumer?.id}
            onOpen={setPreviewTask}
            onAdd={onAdd}
          />
        )}
        minColumnWidth={MIN_CARD_WIDTH * textScale}
        initialNumToRender={4}
        windowSize={5}
        ListEmptyComponent={
          <EmptyState
            illustration={searchIllustration}
            title="No tasks found"
            action={{ label: 'Show all tasks', onPress: clearSearch }}
          />
        }
      />
      {previewTask && (
        <TaskPreviewSheet
          task={previewTask}
          onAdd={onAdd}
          onClose={() => setPreviewTask(null)}
        />
      )}
      {unassignedTask && (
        <PeopleSheet
          title={`Add ${unassignedTask.title} for…`}
          confirmLabel="Add to list"
          onConfirm={consumers => addToLists([unassignedTask], consumers)}
          onClose={() => setUnassignedTask(null)}
        />
      )}
    </Screen>
  );
}
