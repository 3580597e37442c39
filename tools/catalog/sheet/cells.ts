import { createHash } from 'node:crypto';
import type { TileColor } from '../../../src/catalog/types';
import { layerSchema } from '../layers';
import { composePicture } from '../pictures';
import type { CategorySource } from '../sources';
import { SPRITE_FILES } from '../spriteFiles';

export interface SheetCell {
  kind: 'task' | 'step' | 'sprite';
  id: string;
  caption: string;
  svg: string;
  tile: TileColor;
}

/** Returns the task and step cells of `taskKeys`, or of every task if it is undefined. */
export function buildCategoryCells(
  { tasks, tile }: CategorySource,
  taskKeys?: string[],
): SheetCell[] {
  return tasks
    .filter(task => !taskKeys || taskKeys.includes(task.key))
    .flatMap((task): SheetCell[] => [
      {
        kind: 'task',
        id: task.key,
        caption: task.title,
        svg: composePicture(task.picture, task.person),
        tile,
      },
      ...task.steps.map((step, stepIndex): SheetCell => ({
        kind: 'step',
        id: `${task.key} step ${stepIndex + 1}`,
        caption: step.text,
        svg: composePicture(step.picture, task.person),
        tile,
      })),
    ]);
}

/** `selector` is a group (a directory of sprites) or a sprite name. */
export function buildSpriteCells(
  selector: string,
  personKey: string,
): SheetCell[] {
  const groupFiles = SPRITE_FILES.filter(file => file.group === selector);
  const names =
    groupFiles.length > 0 ? groupFiles.map(file => file.name) : [selector];
  return names.map(name => ({
    kind: 'sprite',
    id: name,
    caption: name,
    svg: composePicture([layerSchema.parse(`${name} 50 50 100`)], personKey),
    tile: 'blue',
  }));
}

/** Returns a pseudorandom sample that depends only on `seed` and the cell ids. */
export function sampleCells(
  cells: SheetCell[],
  count: number,
  seed: string,
): SheetCell[] {
  return cells
    .map(cell => ({
      cell,
      hash: createHash('sha256').update(`${seed}:${cell.id}`).digest('hex'),
    }))
    .sort((first, second) => first.hash.localeCompare(second.hash))
    .slice(0, count)
    .map(({ cell }) => cell);
}
