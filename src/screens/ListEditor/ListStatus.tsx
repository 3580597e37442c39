import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { SyncBanner } from '../../components/SyncBanner/SyncBanner';
import { useConsumer } from '../../context/ConsumerContext';
import { useAppSelector } from '../../redux/hooks';
import { selectZoneSuffix } from '../../redux/selectors/day';
import { selectSyncDescription } from '../../redux/selectors/devices';
import { selectCanEdit } from '../../redux/selectors/session';
import { DayOffStatus } from './DayOffStatus';
import { useStyles } from './ListStatus.styles';

export function ListStatus({
  onOpenDayOff,
}: {
  onOpenDayOff?(): void;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const consumer = useConsumer();
  const canPair = useAppSelector(
    state => selectCanEdit(state) && !state.session.phoneUse[consumer.id],
  );
  const syncDescription = useAppSelector(state =>
    selectSyncDescription(state, consumer),
  );
  const zoneSuffix = useAppSelector(state => selectZoneSuffix(state, consumer));
  return (
    <View style={styles.container}>
      <SyncBanner />
      {!syncDescription && canPair && (
        <Banner
          icon={Smartphone}
          message="This list isn't on a phone yet."
          action={{
            label: 'Pair a phone',
            onPress: () =>
              navigation.navigate('PairingCode', { consumerId: consumer.id }),
          }}
        />
      )}
      <DayOffStatus onOpenDayOff={onOpenDayOff} />
      <View style={styles.row}>
        <View style={styles.texts}>
          {syncDescription && (
            <AppText variant="caption" color="mutedText">
              {syncDescription}
            </AppText>
          )}
          {zoneSuffix !== '' && (
            <AppText variant="caption" color="mutedText">
              Times are {consumer.display_name}'s time{zoneSuffix}
            </AppText>
          )}
        </View>
        {onOpenDayOff && (
          <Button
            variant="text"
            icon={CalendarOff}
            label="Day off"
            onPress={onOpenDayOff}
          />
        )}
      </View>
    </View>
  );
}
