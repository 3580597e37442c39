import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useTeam } from '../context/TeamContext';
import type { ApiSchemas } from '../domain/types';
import { useAppSelector } from '../redux/hooks';
import { type SavedReport, saveReport } from '../redux/slices/reportsSlice';
import { useRefreshOnSync } from './useRefreshOnSync';

export interface ReportState<Content> {
  report: SavedReport<Content> | undefined;
  error: Error | null;
  retryLoading(): void;
}

interface ReportSource<Content> {
  /** A report replaces the saved one with the same key, whatever its week count. */
  key: string;
  weekCount?: number;
  fetchContent(signal: AbortSignal): Promise<Content>;
  listConsumerIds(content: Content): string[];
}

/** Shows the saved report while a new one loads. One of another range is shown only after an error. */
function useReport<Content extends object>({
  key,
  weekCount,
  fetchContent,
  listConsumerIds,
}: ReportSource<Content>): ReportState<Content> {
  const { adapters, store } = useServices();
  const savedReport = useAppSelector(
    state =>
      state.reports[key] as
        SavedReport<Content & { week_count?: number }> | undefined,
  );
  const query = useQuery({
    queryKey: ['reports', key, weekCount],
    gcTime: 0,
    async queryFn({ signal }) {
      const content = await fetchContent(signal);
      const report = {
        content,
        loadedTime: adapters.clock.getTime(),
        consumerIds: listConsumerIds(content),
      };
      store.dispatch(saveReport({ key, report }));
      return report;
    },
  });
  useRefreshOnSync(query);

  const showsSavedReport =
    query.isError || savedReport?.content.week_count === weekCount;
  return {
    report: query.data ?? (showsSavedReport ? savedReport : undefined),
    error: query.error,
    retryLoading: () => void query.refetch(),
  };
}

export function useTeamReport(
  weekCount: number,
): ReportState<ApiSchemas['TeamReport']> {
  const { api } = useServices();
  const query = { team_id: useTeam().id, week_count: weekCount };
  return useReport({
    key: query.team_id,
    weekCount,
    fetchContent: signal =>
      api.sendRequest('get', '/reports/team', { query, signal }),
    listConsumerIds: ({ people }) => people.map(person => person.consumer_id),
  });
}

export function usePersonReport(
  consumerId: string,
  weekCount: number,
): ReportState<ApiSchemas['PersonReport']> {
  const { api } = useServices();
  const query = {
    team_id: useTeam().id,
    consumer_id: consumerId,
    week_count: weekCount,
  };
  return useReport({
    key: consumerId,
    weekCount,
    fetchContent: signal =>
      api.sendRequest('get', '/reports/person', { query, signal }),
    listConsumerIds: () => [consumerId],
  });
}

export function useWeekReport(
  consumerId: string,
  weekStart: string,
): ReportState<ApiSchemas['WeekReport']> {
  const { api } = useServices();
  const query = {
    team_id: useTeam().id,
    consumer_id: consumerId,
    week_start: weekStart,
  };
  return useReport({
    key: `${consumerId}:${weekStart}`,
    fetchContent: signal =>
      api.sendRequest('get', '/reports/week', { query, signal }),
    listConsumerIds: () => [consumerId],
  });
}
