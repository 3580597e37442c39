import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import peopleIllustration from '../../assets/illustrations/people.png';
import { EmptyState } from '../components/EmptyState/EmptyState';
import { Screen } from '../components/Screen/Screen';
import { ConsumerContext } from '../context/ConsumerContext';
import { useAppSelector } from '../redux/hooks';
import { selectRow } from '../redux/selectors/rows';

/** Provides a caregiver screen's person, whom another member can remove while the screen is open. */
export function ConsumerBoundary({
  consumerId,
  children,
}: {
  consumerId: string;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const consumer = useAppSelector(state =>
    selectRow(state, 'consumers', consumerId),
  );
  if (!consumer) {
    return (
      <Screen>
        <EmptyState
          illustration={peopleIllustration}
          title="This person was removed"
          action={{
            label: 'Go back',
            onPress: () => navigation.dispatch(StackActions.popToTop()),
          }}
        />
      </Screen>
    );
  }
  return <ConsumerContext value={consumer}>{children}</ConsumerContext>;
}
