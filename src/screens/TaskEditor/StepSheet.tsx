import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Fragment, type ReactNode, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { OrderRow } from '../../components/OrderRow/OrderRow';
import { TextField } from '../../components/TextField/TextField';
import { findStepError, hasStepContent } from '../../domain/taskDraft';
import type { Step, Task } from '../../domain/types';
import { PictureField } from './PictureField';
import { PictureSheet } from './PictureSheet';
import { RecordingFields } from './RecordingFields';
import type { StepEditor } from './useStepEditor';

interface StepSheetProps {
  step: Step;
  picture: Pick<Task, 'image_ref' | 'category'>;
  stepEditor: StepEditor;
}

/** Writes each change to the draft at once, so closing the sheet or the app loses nothing. */
export function StepSheet({
  step,
  picture,
  stepEditor,
}: StepSheetProps): ReactNode {
  const { steps, canAddStep, deselectStep } = stepEditor;
  const [isChoosingPicture, setIsChoosingPicture] = useState(false);
  const index = steps.indexOf(step);
  const error = findStepError(step);

  function updateStep(fields: Partial<Step>): void {
    stepEditor.updateStep(step.id, fields);
  }

  return (
    <BottomSheet
      title={`Step ${index + 1}`}
      onClose={deselectStep}
      footer={
        <ButtonRow>
          <Button
            variant="danger"
            icon={Trash2}
            label="Delete"
            onPress={() => stepEditor.deleteStep(step)}
          />
          <Button label="Done" onPress={deselectStep} />
        </ButtonRow>
      }
    >
      <Fragment key={step.id}>
        <PictureField
          picture={picture}
          onChange={image_ref => updateStep({ image_ref })}
          onOpenSheet={() => setIsChoosingPicture(true)}
        />
        <TextField
          label="Words for this step"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={step.text}
          error={error}
          onChangeText={text => updateStep({ text })}
        />
        <RecordingFields
          media={step}
          onChangeAudio={audio_ref => updateStep({ audio_ref })}
          onChangeVideo={video_ref => updateStep({ video_ref })}
        />
      </Fragment>
      <OrderRow
        index={index}
        itemCount={steps.length}
        onMove={offset => stepEditor.moveStep(index, index + offset)}
      />
      {canAddStep && index === steps.length - 1 && (
        <Button
          variant="text"
          icon={Plus}
          label="Add next step"
          disabled={!hasStepContent(step)}
          onPress={stepEditor.addStep}
        />
      )}
      {isChoosingPicture && (
        <PictureSheet
          text={step.text}
          onChange={image_ref => updateStep({ image_ref })}
          onRemove={
            step.image_ref ? () => updateStep({ image_ref: null }) : undefined
          }
          onClose={() => setIsChoosingPicture(false)}
        />
      )}
    </BottomSheet>
  );
}
