import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText/AppText';
import { Avatar } from '../../components/Avatar/Avatar';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Icon } from '../../components/Icon/Icon';
import { Touchable } from '../../components/Touchable/Touchable';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import type { Consumer } from '../../domain/types';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDueItems } from '../../redux/selectors/dueItems';
import { selectPhoneUsers } from '../../redux/selectors/session';
import { switchPhoneUser } from '../../redux/thunks/mode';
import { OtherPersonNotice } from './OtherPersonNotice';
import { useStyles } from './PersonSwitcher.styles';

/** On a phone that several people use, names the open list and opens the others. */
export function PersonSwitcher(): ReactNode {
  const styles = useStyles();
  const { isLandscape, isShort } = useScreenShape();
  const dispatch = useAppDispatch();
  const { audioPlayer } = useServices();
  const { id, display_name: name } = useConsumer();
  const phoneUsers = useAppSelector(selectPhoneUsers);
  const dueConsumerIds = useAppSelector(
    state => selectDueItems(state).map(({ consumer }) => consumer.id),
    shallowEqual,
  );
  // On a small phone, a second row would push the first card's Done off the screen.
  const isCompact =
    isShort && !isLandscape && dueConsumerIds.some(dueId => dueId !== id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  function openList(consumer: Consumer): void {
    setIsSheetOpen(false);
    dispatch(switchPhoneUser(consumer));
    audioPlayer.speakText(`${consumer.display_name}'s list`, consumer);
  }

  return (
    <View style={[styles.container, (isLandscape || isCompact) && styles.row]}>
      <Touchable
        aria-label={`${name}'s list. Switch person`}
        onPress={openSheet}
        style={[styles.person, isCompact && styles.compactPerson]}
      >
        <Avatar name={name} />
        <AppText
          variant="section"
          maxScale={1.2}
          numberOfLines={1}
          style={styles.name}
        >
          {isCompact ? name : `${name}'s list`}
        </AppText>
        {!isCompact && <Icon icon={ArrowRightLeft} color="action" />}
      </Touchable>
      <OtherPersonNotice isCompact={isCompact} onPress={openSheet} />
      {isSheetOpen && (
        <BottomSheet title="Who are you?" onClose={() => setIsSheetOpen(false)}>
          {phoneUsers.map(consumer => (
            <Touchable
              key={consumer.id}
              aria-label={consumer.display_name}
              accessibilityValue={{
                text: dueConsumerIds.includes(consumer.id)
                  ? "It's time"
                  : undefined,
              }}
              onPress={() => openList(consumer)}
              style={styles.person}
            >
              <Avatar name={consumer.display_name} size={64} />
              <AppText variant="cardTitle" style={styles.name}>
                {consumer.display_name}
              </AppText>
              {dueConsumerIds.includes(consumer.id) && (
                <Icon icon={BellRing} color="danger" />
              )}
            </Touchable>
          ))}
        </BottomSheet>
      )}
    </View>
  );
}
