import {
  memo,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { FlatList } from 'react-native';
import type { Routine } from '../../catalog/types';
import { Column, Columns } from '../../components/Columns/Columns';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { TaskDraftBanners } from '../../components/TaskDraftBanners/TaskDraftBanners';
import { useTheme } from '../../context/ThemeContext';
import { type LibraryEntry, NO_FILTERS } from '../../domain/library';
import type { Consumer } from '../../domain/types';
import { BrowseBar } from './BrowseBar';
import { CategorySheet } from './CategorySheet';
import { AGE_FILTER_OPTIONS, FilterBar } from './FilterBar';
import { getLibraryResults } from './libraryResults';
import {
  CreateTaskBanner,
  HiddenTasksBanner,
  NoTasksState,
} from './ResultNotices';
import { RoutineListSheet } from './RoutineListSheet';
import { RoutineMatches } from './RoutineMatches';
import { RoutinePreviewSheet } from './RoutinePreviewSheet';
import { TaskCard, type TaskCardProps } from './TaskCard';
import { useStyles } from './TaskGrid.styles';

const MIN_CARD_WIDTH = 134;

interface TaskGridProps extends Pick<TaskCardProps, 'onOpen' | 'onAdd'> {
  entries: LibraryEntry[];
  query: string;
  consumer?: Consumer;
  onCreate?(title?: string): void;
}

/** The filters scroll with the cards, which leaves most of a small screen to the grid. */
export const TaskGrid = memo(function TaskGrid({
  entries,
  query,
  consumer,
  onOpen,
  onAdd,
  onCreate,
}: TaskGridProps): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const listRef = useRef<FlatList<LibraryEntry[]>>(null);
  const [categoryKey, setCategoryKey] = useState<string | null>(null);
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    ageBand: consumer?.age_band ?? null,
  });
  const [sheet, setSheet] = useState<'age' | 'categories' | 'routines' | null>(
    null,
  );
  const [previewRoutine, setPreviewRoutine] = useState<Routine | null>(null);
  const results = useMemo(
    () => getLibraryResults(entries, { query, categoryKey, ...filters }),
    [categoryKey, entries, filters, query],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [categoryKey, filters, query]);

  const hasEntries = results.entries.length > 0;
  const hasFullMatches =
    !results.isPartial && (hasEntries || results.hiddenEntries.length > 0);
  const noticeProps = {
    query,
    filters,
    results,
    onCreate,
    onClearFilters: () => setFilters(NO_FILTERS),
  };
  return (
    <>
      <ScreenList
        ref={listRef}
        data={results.entries}
        keyExtractor={entry => entry.key}
        renderItem={({ item }) => (
          <TaskCard
            entry={item}
            consumerId={consumer?.id}
            onOpen={onOpen}
            onAdd={onAdd}
          />
        )}
        minColumnWidth={MIN_CARD_WIDTH * textScale}
        initialNumToRender={4}
        windowSize={5}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <TaskDraftBanners />
            <Columns>
              <Column>
                <FilterBar
                  filters={filters}
                  onChange={setFilters}
                  onOpenAgeSheet={() => setSheet('age')}
                />
              </Column>
              {query === '' && (
                <Column>
                  <BrowseBar
                    categoryKey={categoryKey}
                    onOpenSheet={setSheet}
                    onClearCategory={() => setCategoryKey(null)}
                  />
                </Column>
              )}
            </Columns>
            {query !== '' && (
              <RoutineMatches
                routines={results.routines}
                onOpen={setPreviewRoutine}
              />
            )}
            {hasEntries && query !== '' && (
              <HiddenTasksBanner {...noticeProps} />
            )}
            {hasEntries && results.isPartial && (
              <CreateTaskBanner {...noticeProps} />
            )}
          </>
        }
        ListEmptyComponent={<NoTasksState {...noticeProps} />}
        ListFooterComponent={
          query && hasFullMatches && onCreate ? (
            <CreateTaskBanner {...noticeProps} />
          ) : undefined
        }
      />
      {sheet === 'age' && (
        <OptionSheet
          title="Age"
          options={AGE_FILTER_OPTIONS}
          value={filters.ageBand}
          onChange={ageBand => setFilters({ ...filters, ageBand })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'categories' && (
        <CategorySheet
          entries={entries}
          filters={filters}
          onSelect={setCategoryKey}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'routines' && (
        <RoutineListSheet
          filters={filters}
          consumer={consumer}
          onClose={() => setSheet(null)}
        />
      )}
      {previewRoutine && (
        <RoutinePreviewSheet
          routine={previewRoutine}
          consumer={consumer}
          onClose={() => setPreviewRoutine(null)}
        />
      )}
    </>
  );
});
