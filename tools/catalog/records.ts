import type { CatalogTask } from '../../src/catalog/types';
import { composePicture } from './pictures';
import type { TaskSource } from './sources';
import { respellText } from './voice';

/** A media file and its input: an SVG document for a picture, text for a clip. */
export interface MediaSource {
  fileName: string;
  input: string;
}

// Android resource names allow only [a-z0-9_].
function getTaskFileStem(task: TaskSource): string {
  return task.key.replaceAll('-', '_');
}

function getStepFileStem(task: TaskSource, stepIndex: number): string {
  return `${getTaskFileStem(task)}_step_${stepIndex + 1}`;
}

export function buildCatalogTask(
  task: TaskSource,
  categoryKey: string,
): CatalogTask {
  return {
    key: task.key,
    title: task.title,
    spoken_text: task.spoken_text,
    category: categoryKey,
    synonyms: task.synonyms,
    age: task.age,
    setting: task.setting,
    image: `${getTaskFileStem(task)}.png`,
    audio: `${getTaskFileStem(task)}.m4a`,
    steps: task.steps.map((step, stepIndex) => ({
      text: step.text,
      image: `${getStepFileStem(task, stepIndex)}.png`,
      audio: `${getStepFileStem(task, stepIndex)}.m4a`,
    })),
  };
}

export function listMediaSources(task: TaskSource): MediaSource[] {
  const prompts = [
    {
      stem: getTaskFileStem(task),
      text: task.spoken_text,
      picture: task.picture,
    },
    ...task.steps.map((step, stepIndex) => ({
      stem: getStepFileStem(task, stepIndex),
      ...step,
    })),
  ];
  return prompts.flatMap(({ stem, text, picture }) => [
    { fileName: `${stem}.png`, input: composePicture(picture, task.person) },
    { fileName: `${stem}.m4a`, input: respellText(text) },
  ]);
}
