import path from 'node:path';
import { buildCreate } from '../../src/domain/changes';
import { generateId } from '../../src/domain/ids';
import { getCatalogRef } from '../../src/domain/tasks';
import type { Step } from '../../src/domain/types';
import { DEFAULT_SCHEDULE } from '../../src/redux/thunks/listItems';
import { type ApiCaller, sendChanges } from './apiCaller';
import { uploadMedia } from './media';
import type { CreatedConsumer } from './rows';

// Each video animates the catalog picture of its step.
const STEPS = [
  {
    text: 'Spray the table, away from your face.',
    fileStem: 'wipe_tables_step_3',
    videoName: 'spray.mp4',
  },
  {
    text: 'Wipe the whole table.',
    fileStem: 'wipe_tables_step_4',
    videoName: 'wipe.mp4',
  },
  {
    text: 'Push in the chairs.',
    fileStem: 'wipe_tables_step_5',
    videoName: 'chair.mp4',
  },
];

/** Creates the task "Clean the table", which has video steps, and puts it on a person's list. */
export async function createVideoTask(
  caller: ApiCaller,
  consumer: CreatedConsumer,
  position: number,
): Promise<void> {
  const { team_id } = consumer;
  const steps: Step[] = [];
  for (const { text, fileStem, videoName } of STEPS) {
    steps.push({
      id: generateId(),
      text,
      image_ref: getCatalogRef(`${fileStem}.png`),
      audio_ref: getCatalogRef(`${fileStem}.m4a`),
      video_ref: await uploadMedia(
        caller,
        team_id,
        path.join(__dirname, 'videos', videoName),
        'video',
      ),
    });
  }

  const taskId = generateId();
  await sendChanges(caller, [
    buildCreate(
      'tasks',
      { id: taskId, team_id },
      {
        source: 'custom',
        builtin_key: null,
        title: 'Clean the table',
        spoken_text: 'Time to clean the table.',
        category: 'food-service',
        age_bands: [],
        setting: 'home',
        image_ref: getCatalogRef('wipe_tables.png'),
        audio_ref: null,
        video_ref: null,
        steps,
      },
    ),
    buildCreate(
      'list_items',
      { id: generateId(), team_id },
      {
        consumer_id: consumer.id,
        task_id: taskId,
        position,
        ...DEFAULT_SCHEDULE,
      },
    ),
  ]);
}
