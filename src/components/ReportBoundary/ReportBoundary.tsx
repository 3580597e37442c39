import dayjs from 'dayjs';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { formatTime } from '../../domain/formatting';
import { getLocalDateTime } from '../../domain/time';
import type { ReportState } from '../../hooks/useReports';
import { useAppSelector } from '../../redux/hooks';
import { getErrorMessage } from '../../services/api/errorMessages';
import { AppText } from '../AppText/AppText';
import { Banner } from '../Banner/Banner';
import { ErrorState } from '../ErrorState/ErrorState';
import { LoadingState } from '../LoadingState/LoadingState';

interface ReportBoundaryProps<Content> {
  state: ReportState<Content>;
  children(content: Content): ReactNode;
}

/** Shows a report with the time at which it was loaded, or why there is none. */
export function ReportBoundary<Content extends object>({
  state: { report, error, retryLoading },
  children: renderContent,
}: ReportBoundaryProps<Content>): ReactNode {
  const timeZone = useAppSelector(state => state.runtime.timeZone);
  if (!report) {
    return error ? (
      <ErrorState
        title="Couldn't load the report"
        error={error}
        onRetry={retryLoading}
      />
    ) : (
      <LoadingState label="Loading the report…" />
    );
  }

  const { content, loadedTime } = report;
  const { date, time } = getLocalDateTime(loadedTime, timeZone);
  const loadedAt = `${dayjs(date).format('MMM D')} at ${formatTime(time)}`;
  const name =
    'week_count' in content ? `${content.week_count}-week report` : 'report';
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={`Showing the ${name} from ${loadedAt}. ${getErrorMessage(error)}`}
          action={{ label: 'Try again', onPress: retryLoading }}
        />
      )}
      {renderContent(content)}
      <AppText variant="caption" color="mutedText" isCentered>
        Updated {loadedAt}
      </AppText>
    </>
  );
}
