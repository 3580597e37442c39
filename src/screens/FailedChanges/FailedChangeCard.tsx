import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Banner } from '../../components/Banner/Banner';
import { Card } from '../../components/Card/Card';
import { formatElapsedTime } from '../../domain/formatting';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  dismissFailures,
  type FailedEntry,
} from '../../redux/slices/outboxSlice';
import { describeCause } from './describeCause';
import { describeChange } from './describeChange';
import { RetryTaskButton } from './RetryTaskButton';

export function FailedChangeCard({
  failure,
}: {
  failure: FailedEntry;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { entry } = failure;
  const causeMessage = useAppSelector(state => describeCause(state, failure));
  const description = useAppSelector(state => describeChange(state, entry));
  const elapsedTime = useAppSelector(state =>
    formatElapsedTime(Date.parse(entry.updated_at), state.runtime.minute),
  );
  return (
    <Card>
      <AppText variant="label" selectable>
        {description}
      </AppText>
      <AppText variant="caption" color="mutedText">
        Made {elapsedTime}
      </AppText>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={causeMessage}
        action={{
          label: 'Dismiss',
          onPress: () => dispatch(dismissFailures([entry.id])),
        }}
      />
      <RetryTaskButton failure={failure} />
    </Card>
  );
}
