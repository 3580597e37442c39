import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { DoneButton } from '../../components/DoneButton/DoneButton';
import { Screen } from '../../components/Screen/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../redux/hooks';
import type { DayItem } from '../../redux/selectors/day';
import {
  getProgressKey,
  setCurrentStep,
} from '../../redux/slices/progressSlice';
import { FinalPage } from './FinalPage';
import { PlayerHeader } from './PlayerHeader';
import { PromptPage } from './PromptPage';
import { StepPreloader } from './StepPreloader';

/** The page before the first step has the task's own words and video. */
const TASK_PAGE_INDEX = -1;

interface StepPlayerProps {
  dayItem: DayItem;
  firstPage: 'task' | 'step';
  /** Shown below the header. */
  notice?: ReactNode;
  onClose(): void;
}

export function StepPlayer({
  dayItem,
  firstPage,
  notice,
  onClose,
}: StepPlayerProps): ReactNode {
  const store = useAppStore();
  const { KeepAwake } = useServices().adapters;
  const { occurrence, task } = dayItem;
  const { steps } = task;

  function getResumeIndex(): number {
    const stepId =
      store.getState().progress[getProgressKey(occurrence)]?.stepId;
    return Math.max(
      steps.findIndex(({ id }) => id === stepId),
      0,
    );
  }

  const [pageIndex, setPageIndex] = useState(() =>
    firstPage === 'task' ? TASK_PAGE_INDEX : getResumeIndex(),
  );
  const isFinalPage = pageIndex === steps.length;

  function openPage(index: number): void {
    setPageIndex(index);
    if (steps[index]) {
      store.dispatch(setCurrentStep({ occurrence, stepId: steps[index].id }));
    }
  }

  function handleCompleted(): void {
    store.dispatch(setCurrentStep({ occurrence, stepId: null }));
    onClose();
  }

  return (
    <Screen
      width="wide"
      header={
        <>
          <PlayerHeader task={task} pageIndex={pageIndex} onClose={onClose} />
          {notice}
        </>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={ArrowLeft}
            label={isFinalPage ? 'Not yet' : 'Back'}
            onPress={
              isFinalPage || pageIndex > 0
                ? () => openPage(pageIndex - 1)
                : onClose
            }
          />
          {isFinalPage ? (
            <DoneButton
              dayItem={dayItem}
              label="Yes"
              onCompleted={handleCompleted}
            />
          ) : (
            <Button
              trailingIcon={ArrowRight}
              label="Next"
              onPress={() =>
                openPage(
                  pageIndex === TASK_PAGE_INDEX
                    ? getResumeIndex()
                    : pageIndex + 1,
                )
              }
            />
          )}
        </ButtonRow>
      }
    >
      <KeepAwake />
      {isFinalPage ? (
        <FinalPage task={task} />
      ) : (
        <PromptPage
          key={pageIndex}
          prompt={{ occurrence, task, step: steps[pageIndex] }}
        >
          {pageIndex === 0 && task.video_ref && (
            <Button
              variant="outline"
              icon={Clapperboard}
              label="Watch it all"
              onPress={() => openPage(TASK_PAGE_INDEX)}
            />
          )}
        </PromptPage>
      )}
      {steps.map((step, stepIndex) => (
        <StepPreloader
          key={step.id}
          step={step}
          isNext={stepIndex === pageIndex + 1}
        />
      ))}
    </Screen>
  );
}
