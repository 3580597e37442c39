import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useEffect } from 'react';
import errorIllustration from '../../../assets/illustrations/error.png';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../redux/hooks';
import { DEFAULT_VOICE_SETTINGS } from '../../services/audio/audioPlayer';
import { EmptyState } from '../EmptyState/EmptyState';
import { Button } from '../Button/Button';
import { Screen } from '../Screen/Screen';

export const AUTOMATIC_RESET_DELAY_MS = 3500;

const AUTOMATIC_TEXTS = {
  title: 'One moment',
  message: 'Steplark will be right back.',
};
const MANUAL_TEXTS = {
  title: "Let's try again",
  message: 'Tap the green button, or ask someone for help.',
};

interface CrashFallbackProps {
  resetsAutomatically: boolean;
  onReset(): void;
}

export function CrashFallback({
  resetsAutomatically,
  onReset,
}: CrashFallbackProps): ReactNode {
  const { audioPlayer } = useServices();
  // A selector over the local copy could repeat the error that is being handled.
  const isConsumerMode = useAppSelector(
    ({ mode }) =>
      mode.consumerId !== null && mode.caregiverActivityTime === null,
  );
  const texts = resetsAutomatically ? AUTOMATIC_TEXTS : MANUAL_TEXTS;

  useEffect(() => {
    if (!isConsumerMode) {
      return;
    }
    const sentence = `${texts.title}. ${texts.message}`;
    audioPlayer.speakText(sentence, DEFAULT_VOICE_SETTINGS);
    return () => audioPlayer.stopPlayback(sentence);
  }, [audioPlayer, isConsumerMode, texts]);

  useEffect(() => {
    if (!resetsAutomatically) {
      return;
    }
    const timer = setTimeout(onReset, AUTOMATIC_RESET_DELAY_MS);
    return () => clearTimeout(timer);
  }, [onReset, resetsAutomatically]);

  return (
    <Screen
      footer={
        !resetsAutomatically && (
          <Button label="Try again" icon={RotateCw} onPress={onReset} />
        )
      }
    >
      <EmptyState illustration={errorIllustration} {...texts} />
    </Screen>
  );
}
