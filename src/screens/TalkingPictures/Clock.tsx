import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Touchable } from '../../components/Touchable/Touchable';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import {
  formatTime,
  getDayPeriod,
  getWeekdayName,
} from '../../domain/formatting';
import { getWeekday } from '../../domain/time';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useAppSelector } from '../../redux/hooks';
import { selectLocalDateTime } from '../../redux/selectors/day';
import { useStyles } from './Clock.styles';

export function Clock(): ReactNode {
  const styles = useStyles();
  const { audioPlayer } = useServices();
  const { isLandscapePhone } = useScreenShape();
  const consumer = useConsumer();
  const { date, time } = useAppSelector(state =>
    selectLocalDateTime(state, consumer.timezone),
  );
  const [digits, meridiem] = formatTime(time).split(' ');
  const dayText = `${getWeekdayName(getWeekday(date))} ${getDayPeriod(time)}`;
  const sentence = `It's ${formatTime(time)}, ${dayText}.`;

  return (
    <Touchable
      aria-label={sentence}
      changesLayout={false}
      onPress={() => audioPlayer.speakText(sentence, consumer)}
      style={[styles.clock, isLandscapePhone && styles.inlineClock]}
    >
      <AppText variant="clock" maxScale={1} isCentered>
        {digits}
        <AppText
          variant="largeLabel"
          maxScale={1}
        >{`\u00A0${meridiem}`}</AppText>
      </AppText>
      <AppText variant="largeBody" maxScale={1.3} isCentered>
        {dayText}
      </AppText>
    </Touchable>
  );
}
