import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Button } from '../../components/Button/Button';
import { ChipField } from '../../components/ChipField/ChipField';
import type { PersonValues } from '../../components/PersonForm/personValues';
import { useServices } from '../../context/ServicesContext';
import { getCatalogRef } from '../../domain/tasks';

const LAYOUT_OPTIONS = [
  { value: 'whole_list', label: 'The whole list' },
  { value: 'one_at_a_time', label: 'One at a time' },
];
const VOICE_OPTIONS = [
  { value: 'builtin', label: 'Built-in voice' },
  { value: 'phone', label: "The phone's voice" },
];
const SPEECH_RATE_OPTIONS = [
  { value: 0.8, label: 'Slower' },
  { value: 1, label: 'Normal' },
  { value: 1.2, label: 'Faster' },
];
const SAMPLE_CLIP = {
  id: 'voice-sample',
  text: 'Time to brush your teeth.',
  audioRef: getCatalogRef('brush_teeth.m4a'),
};

export function PresentationFields({
  control,
}: {
  control: Control<PersonValues>;
}): ReactNode {
  const { audioPlayer } = useServices();
  const layout = useController({ control, name: 'list_layout' }).field;
  const voice = useController({ control, name: 'voice' }).field;
  const speechRate = useController({ control, name: 'speech_rate' }).field;
  return (
    <>
      <ChipField
        label="Show"
        options={LAYOUT_OPTIONS}
        value={layout.value}
        onChange={layout.onChange}
      />
      <ChipField
        label="Voice"
        hint="Your own recordings always come first."
        options={VOICE_OPTIONS}
        value={voice.value}
        onChange={voice.onChange}
      />
      <ChipField
        label="Speed"
        options={SPEECH_RATE_OPTIONS}
        value={speechRate.value}
        onChange={speechRate.onChange}
      />
      <Button
        variant="outline"
        icon={Volume2}
        label="Hear a sample"
        onPress={() =>
          audioPlayer.playClip(SAMPLE_CLIP, {
            voice: voice.value,
            speech_rate: speechRate.value,
          })
        }
      />
    </>
  );
}
