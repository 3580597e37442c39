import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import cameraIllustration from '../../../assets/illustrations/camera.png';
import searchIllustration from '../../../assets/illustrations/search.png';
import { Banner } from '../../components/Banner/Banner';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import {
  AGE_BAND_OPTIONS,
  getOptionLabel,
  SETTING_OPTIONS,
} from '../../constants/options';
import { formatCount, formatList } from '../../domain/formatting';
import { type LibraryFilters, matchesFilters } from '../../domain/library';
import type { LibraryResults } from './libraryResults';

interface NoticeProps {
  query: string;
  filters: LibraryFilters;
  results: LibraryResults;
  onClearFilters(): void;
  onCreate?(title?: string): void;
}

function convertToTitle(query: string): string {
  return (query.charAt(0).toUpperCase() + query.slice(1)).slice(
    0,
    MAX_NAME_LENGTH,
  );
}

/** Names the best hidden match and only the filters that hide something. */
function describeHiddenTasks({
  filters,
  results: { hiddenEntries },
}: NoticeProps): string {
  const filterNames = [
    {
      name: getOptionLabel(AGE_BAND_OPTIONS, filters.ageBand),
      filter: { ...filters, setting: null },
    },
    {
      name: getOptionLabel(SETTING_OPTIONS, filters.setting),
      filter: { ...filters, ageBand: null },
    },
  ]
    .filter(({ filter }) =>
      hiddenEntries.some(entry => !matchesFilters(entry, filter)),
    )
    .map(({ name }) => name);
  const subject = `The ${formatList(filterNames)} ${filterNames.length === 1 ? 'filter hides' : 'filters hide'}`;
  const otherCount = hiddenEntries.length - 1;
  const others =
    otherCount > 0 ? ` and ${formatCount(otherCount, 'other task')}` : '';
  return `${subject} “${hiddenEntries[0]?.title}”${others}.`;
}

export function HiddenTasksBanner(props: NoticeProps): ReactNode {
  return (
    props.results.hiddenEntries.length > 0 && (
      <Banner
        tone="neutral"
        icon={EyeOff}
        message={describeHiddenTasks(props)}
        action={{ label: 'Show', onPress: props.onClearFilters }}
      />
    )
  );
}

export function CreateTaskBanner({
  query,
  results,
  onCreate,
}: NoticeProps): ReactNode {
  return (
    <Banner
      icon={Search}
      message={
        results.isPartial
          ? 'No exact match. Similar tasks are below.'
          : 'Not the task you need?'
      }
      action={
        onCreate && {
          label: 'Create it',
          onPress: () => onCreate(convertToTitle(query)),
        }
      }
    />
  );
}

export function NoTasksState(props: NoticeProps): ReactNode {
  const { query, results, onClearFilters, onCreate } = props;
  if (results.hiddenEntries.length > 0) {
    return (
      <EmptyState
        illustration={searchIllustration}
        title="Hidden by a filter"
        message={describeHiddenTasks(props)}
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  if (query) {
    const title = convertToTitle(query);
    return (
      <EmptyState
        illustration={searchIllustration}
        title="No tasks found"
        message={onCreate ? undefined : 'Try another word.'}
        action={
          onCreate && {
            icon: Plus,
            label: `Create “${title}”`,
            onPress: () => onCreate(title),
          }
        }
      />
    );
  }
  // Only the custom category can be empty without a query or a filter.
  return (
    <EmptyState
      illustration={cameraIllustration}
      title="No tasks of your own yet"
      action={
        onCreate && {
          icon: Plus,
          label: 'Create a task',
          onPress: () => onCreate(),
        }
      }
    />
  );
}
