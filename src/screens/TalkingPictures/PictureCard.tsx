import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Footprints from 'lucide-react-native/icons/footprints';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { Card } from '../../components/Card/Card';
import { DoneButton } from '../../components/DoneButton/DoneButton';
import { Pill } from '../../components/Pill/Pill';
import { SpeakingPicture } from '../../components/SpeakingPicture/SpeakingPicture';
import { Touchable } from '../../components/Touchable/Touchable';
import { MAX_SHORT_TITLE_LENGTH } from '../../constants/tokens';
import { formatTime } from '../../domain/formatting';
import { getPromptClipId } from '../../hooks/usePromptPlayer';
import { useScreenShape } from '../../hooks/useScreenShape';
import { areDayItemsEqual, type DayItem } from '../../redux/selectors/day';
import { StatusRing } from './StatusRing';
import { useStyles } from './PictureCard.styles';
import { useCardSpeech } from './useCardSpeech';

interface PictureCardProps {
  dayItem: DayItem;
  isLarge: boolean;
}

export const PictureCard = memo(
  function PictureCard({ dayItem, isLarge }: PictureCardProps): ReactNode {
    const styles = useStyles();
    const navigation = useNavigation();
    const frame = useSafeAreaFrame();
    const { isLandscapePhone } = useScreenShape();
    const { item, task, isOverdue } = dayItem;
    const timeText = item.daily_time ? formatTime(item.daily_time) : undefined;
    const pictureHeight = Math.max(frame.height * (isLarge ? 0.33 : 0.2), 140);
    const speakTask = useCardSpeech(dayItem);

    return (
      <Card
        role="group"
        aria-label={task.title}
        style={[styles.card, isLandscapePhone && styles.horizontalCard]}
      >
        <StatusRing dayItem={dayItem} />
        <SpeakingPicture
          task={task}
          label={task.title}
          valueText={timeText}
          clipId={getPromptClipId(dayItem)}
          style={
            isLandscapePhone ? styles.sidePicture : { height: pictureHeight }
          }
          onPress={speakTask}
        />
        <View style={isLandscapePhone ? styles.sideDetails : styles.details}>
          {/* The picture is the screen reader's one stop for the title and time. */}
          <Touchable
            aria-hidden
            tabIndex={-1}
            changesLayout={false}
            onPress={speakTask}
            style={[
              styles.titleRow,
              isLandscapePhone && isOverdue && styles.besideBell,
            ]}
          >
            <AppText
              variant={
                task.title.length > MAX_SHORT_TITLE_LENGTH
                  ? 'section'
                  : 'cardTitle'
              }
              style={styles.title}
            >
              {task.title}
            </AppText>
            {timeText && (
              <View>
                <Pill
                  label={timeText}
                  tone={isOverdue ? 'danger' : 'neutral'}
                />
              </View>
            )}
          </Touchable>
          <ButtonRow>
            {task.video_ref && (
              <Button
                variant="secondary"
                icon={Clapperboard}
                label="Watch it all"
                accessibilityValue={{ text: task.title }}
                onPress={() =>
                  navigation.navigate('StepPlayer', {
                    dayItem,
                    firstPage: 'task',
                  })
                }
              />
            )}
            {task.steps.length > 0 && (
              <Button
                variant="secondary"
                icon={Footprints}
                label="Steps"
                accessibilityValue={{ text: task.title }}
                onPress={() =>
                  navigation.navigate('StepPlayer', {
                    dayItem,
                    firstPage: 'step',
                  })
                }
              />
            )}
            <DoneButton dayItem={dayItem} label="Done" />
          </ButtonRow>
        </View>
      </Card>
    );
  },
  (previous, next) =>
    previous.isLarge === next.isLarge &&
    areDayItemsEqual(previous.dayItem, next.dayItem),
);
