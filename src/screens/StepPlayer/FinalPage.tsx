import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import type { Task } from '../../domain/types';
import { PageLayout } from './PageLayout';

const QUESTION = 'All done?';

export function FinalPage({ task }: { task: Task }): ReactNode {
  const { audioPlayer } = useServices();
  const consumer = useConsumer();
  const speakQuestion = (): void => audioPlayer.speakText(QUESTION, consumer);
  const handleOpen = useEffectEvent(speakQuestion);

  useEffect(() => {
    handleOpen();
    return () => audioPlayer.stopPlayback(QUESTION);
  }, [audioPlayer]);

  return (
    <PageLayout
      picture={task}
      text={QUESTION}
      textVariant="clock"
      clipId={QUESTION}
      onPressPicture={speakQuestion}
    />
  );
}
