import { stat } from 'node:fs/promises';
import path from 'node:path';
import { buildCreate } from '../../src/domain/changes';
import { generateId } from '../../src/domain/ids';
import type { Attachment, Fields } from '../../src/domain/types';
import { type ApiCaller, sendChanges } from './apiCaller';
import { uploadMedia } from './media';

export interface AttachmentPlan extends Pick<Attachment, 'kind' | 'name'> {
  filePath: string;
  durationSeconds?: number;
}

export const DEMO_DOCUMENT: AttachmentPlan = {
  kind: 'document',
  name: 'Support plan.pdf',
  filePath: path.join(__dirname, 'support_plan.pdf'),
};

async function uploadAttachment(
  caller: ApiCaller,
  teamId: string,
  { kind, name, filePath, durationSeconds }: AttachmentPlan,
): Promise<Attachment> {
  return {
    kind,
    name,
    ref: await uploadMedia(caller, teamId, filePath, kind),
    byte_count: (await stat(filePath)).size,
    duration_seconds: durationSeconds ?? null,
  };
}

export interface MessagePlan {
  body: string;
  file?: AttachmentPlan;
}

export interface ResourcePlan extends Omit<Fields<'resources'>, 'file'> {
  file?: AttachmentPlan;
}

export async function createMessages(
  author: ApiCaller,
  teamId: string,
  plans: MessagePlan[],
): Promise<void> {
  const changes = plans.map(async ({ body, file }) =>
    buildCreate(
      'messages',
      { id: generateId(), team_id: teamId },
      {
        body,
        attachment: file ? await uploadAttachment(author, teamId, file) : null,
      },
    ),
  );
  await sendChanges(author, await Promise.all(changes));
}

export async function createResources(
  caller: ApiCaller,
  teamId: string,
  plans: ResourcePlan[],
): Promise<void> {
  const changes = plans.map(async ({ file, ...fields }) =>
    buildCreate(
      'resources',
      { id: generateId(), team_id: teamId },
      {
        ...fields,
        file: file ? await uploadAttachment(caller, teamId, file) : null,
      },
    ),
  );
  await sendChanges(caller, await Promise.all(changes));
}
