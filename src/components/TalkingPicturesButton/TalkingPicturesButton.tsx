import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import type { Consumer } from '../../domain/types';
import { useIsSelf } from '../../hooks/useIsSelf';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectCanEdit } from '../../redux/selectors/session';
import { enterConsumerMode } from '../../redux/slices/modeSlice';
import { setPhoneUse } from '../../redux/slices/sessionSlice';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';

/** Opens a person's Talking Pictures, or its preview on a phone that they do not use. */
export function TalkingPicturesButton({
  consumer,
}: {
  consumer: Consumer;
}): ReactNode {
  const dispatch = useAppDispatch();
  const isSelf = useIsSelf(consumer);
  const navigation = useNavigation();
  const storedPhoneUse = useAppSelector(
    state => selectCanEdit(state) && state.session.phoneUse[consumer.id],
  );
  const [isAsking, setIsAsking] = useState(false);

  function openTalkingPictures({ usesPhone }: { usesPhone: boolean }): void {
    setIsAsking(false);
    dispatch(setPhoneUse({ consumerId: consumer.id, usesPhone }));
    if (usesPhone) {
      dispatch(enterConsumerMode(consumer.id));
    } else {
      navigation.navigate('Preview', { consumerId: consumer.id });
    }
  }

  return (
    <>
      <Button
        variant="outline"
        icon={Play}
        label="Talking Pictures"
        onPress={() =>
          storedPhoneUse === undefined
            ? setIsAsking(true)
            : openTalkingPictures({ usesPhone: storedPhoneUse })
        }
      />
      {isAsking && (
        <BottomSheet
          title={`Will ${isSelf ? 'you' : consumer.display_name} use this phone?`}
          onClose={() => setIsAsking(false)}
          footer={
            <>
              <Button
                label="Yes, use this phone"
                onPress={() => openTalkingPictures({ usesPhone: true })}
              />
              <Button
                variant="outline"
                label="No, just preview"
                onPress={() => openTalkingPictures({ usesPhone: false })}
              />
            </>
          }
        >
          <AppText color="mutedText">
            If so, alerts ring here and Done is recorded. To come back, hold the
            bird at the top left, tap the gear and type the PIN.
          </AppText>
        </BottomSheet>
      )}
    </>
  );
}
