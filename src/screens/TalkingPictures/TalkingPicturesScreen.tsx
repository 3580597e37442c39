import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Screen } from '../../components/Screen/Screen';
import { useConsumer } from '../../context/ConsumerContext';
import { PreviewContext } from '../../context/PreviewContext';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useAppSelector } from '../../redux/hooks';
import { selectToday } from '../../redux/selectors/day';
import { selectPhoneUsers } from '../../redux/selectors/session';
import { ChooseButton } from './ChooseButton';
import { Clock } from './Clock';
import { DayList } from './DayList';
import { DayProgress } from './DayProgress';
import { DoneConfirmation } from './DoneConfirmation';
import { ModeGate } from './ModeGate';
import { PersonSwitcher } from './PersonSwitcher';
import { TapBurstArea } from './TapBurstArea';
import { UndoBar } from './UndoBar';
import { useStyles } from './TalkingPicturesScreen.styles';

/** On a short screen Choose follows the cards, so that the footer leaves room for a whole card. */
export function TalkingPicturesScreen(): ReactNode {
  const styles = useStyles();
  const consumer = useConsumer();
  const preview = useContext(PreviewContext);
  const today = useAppSelector(state => selectToday(state, consumer));
  const isSharedPhone = useAppSelector(
    state => selectPhoneUsers(state).length > 1,
  );
  const { isLandscape, isShort } = useScreenShape();
  return (
    <Screen
      scrolling="custom"
      width={
        isShort || consumer.list_layout === 'whole_list' ? 'wide' : 'narrow'
      }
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
        <View style={[styles.footer, isLandscape && styles.landscapeFooter]}>
          <UndoBar />
          {!isShort && <ChooseButton style={styles.footerButton} />}
        </View>
      }
    >
      <TapBurstArea>
        {/* The key makes each day's list start at its first card. */}
        <DayList key={`${consumer.id}:${today}`}>
          {isShort && <ChooseButton />}
        </DayList>
      </TapBurstArea>
      <DoneConfirmation />
    </Screen>
  );
}
