import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { ILLUSTRATION_DIRECTORY, ILLUSTRATIONS_PATH } from './paths';
import { composePicture, writePicture } from './pictures';
import { personKeySchema, pictureSchema } from './sources';
import { readYamlFile } from './yamlFile';

const illustrationsSchema = z.record(
  z.string().regex(/^[a-z_]+$/),
  z.strictObject({ person: personKeySchema, picture: pictureSchema }),
);

export async function writeIllustrations(): Promise<void> {
  const illustrations = readYamlFile(ILLUSTRATIONS_PATH, illustrationsSchema);
  await mkdir(ILLUSTRATION_DIRECTORY, { recursive: true });
  for (const [name, { person, picture }] of Object.entries(illustrations)) {
    await writePicture(
      composePicture(picture, person),
      path.join(ILLUSTRATION_DIRECTORY, `${name}.png`),
    );
  }
}
