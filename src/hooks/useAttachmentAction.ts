import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import mime from 'mime';
import { useServices } from '../context/ServicesContext';
import type { Attachment } from '../domain/types';

/** Downloads an attachment if necessary, and passes it to the system's viewer or share dialog. */
export function useAttachmentAction(
  action: 'openFile' | 'shareFile',
): UseMutationResult<void, Error, Attachment> {
  const { adapters, media } = useServices();
  return useMutation({
    async mutationFn({ ref, name }: Attachment) {
      await adapters.sharing[action]({
        fileName: name,
        mimeType: mime.getType(ref) ?? 'application/octet-stream',
        source: { uri: await media.fetchFile(ref) },
      });
    },
  });
}
