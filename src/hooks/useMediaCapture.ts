import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { MediaKind } from '../domain/types';
import type { CapturePermission, PickRequest } from '../platform/media';
import type { CapturedMedia } from '../services/media/fileStore';

const CAMERA_PERMISSIONS: Record<'picture' | 'video', CapturePermission[]> = {
  picture: ['camera'],
  video: ['camera', 'microphone'],
};

export interface MediaCapture {
  /** Opens the camera or a picker. A call during another does nothing. */
  captureMedia(request: PickRequest): void;
  isPending: boolean;
  error: unknown;
  denial: { permission: CapturePermission; kind: MediaKind } | null;
  dismissDenial(): void;
}

/** Calls `onCapture` with each valid file, once it is stored. Pass the result to CaptureFeedback. */
export function useMediaCapture(
  onCapture: (media: CapturedMedia) => void,
): MediaCapture {
  const { adapters, audioPlayer, media } = useServices();
  const [denial, setDenial] = useState<MediaCapture['denial']>(null);
  const isRunning = useRef(false);

  async function runCapture(
    request: PickRequest,
  ): Promise<CapturedMedia | null> {
    audioPlayer.stopPlayback();
    const permissions =
      request.source === 'camera' ? CAMERA_PERMISSIONS[request.kind] : [];
    for (const permission of permissions) {
      if (!(await adapters.permissions.requestPermission(permission))) {
        setDenial({ permission, kind: request.kind });
        return null;
      }
    }
    // On iOS, the explanation must stay mounted under a picker that it opened.
    const file = await adapters.picker
      .pickFile(request)
      .finally(() => setDenial(null));
    return file && media.importFile(file, request.kind);
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: runCapture,
    onSuccess: capturedMedia => capturedMedia && onCapture(capturedMedia),
    onSettled() {
      isRunning.current = false;
    },
  });

  return {
    isPending,
    error,
    denial,
    dismissDenial: () => setDenial(null),
    captureMedia(request) {
      if (!isRunning.current) {
        isRunning.current = true;
        mutate(request);
      }
    },
  };
}
