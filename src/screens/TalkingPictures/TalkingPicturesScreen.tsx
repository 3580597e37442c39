import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import { type ReactNode, useContext } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { useConsumer } from '../../context/ConsumerContext';
import { PreviewContext } from '../../context/PreviewContext';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectDayChoices, selectToday } from '../../redux/selectors/day';
import { selectPhoneUsers } from '../../redux/selectors/session';
import { Clock } from './Clock';
import { DayList } from './DayList';
import { DayProgress } from './DayProgress';
import { ModeGate } from './ModeGate';
import { PersonSwitcher } from './PersonSwitcher';
import { UndoBar } from './UndoBar';

export function TalkingPicturesScreen({
  navigation,
}: ScreenProps<'TalkingPictures'>): ReactNode {
  const consumer = useConsumer();
  const preview = useContext(PreviewContext);
  const hasChoices = useAppSelector(
    state => selectDayChoices(state, consumer).length > 0,
  );
  const today = useAppSelector(state => selectToday(state, consumer));
  const isSharedPhone = useAppSelector(
    state => selectPhoneUsers(state).length > 1,
  );
  return (
    <Screen
      scrolling="custom"
      width={consumer.list_layout === 'whole_list' ? 'wide' : 'narrow'}
      header={
        <>
          {preview && (
            <Banner
              tone="warning"
              icon={Eye}
              message="Preview. Nothing is recorded."
              action={{ label: 'Close', onPress: preview.closePreview }}
            />
          )}
          <ModeGate>
            <Clock />
          </ModeGate>
          {isSharedPhone && !preview && <PersonSwitcher />}
          <DayProgress />
        </>
      }
      footer={
        <>
          <UndoBar />
          {hasChoices && (
            <Button
              variant="outline"
              icon={Hand}
              label="Choose"
              onPress={() => navigation.navigate('SelfSelect')}
            />
          )}
        </>
      }
    >
      {/* The key makes each day's list start at its first card. */}
      <DayList key={`${consumer.id}:${today}`} />
    </Screen>
  );
}
