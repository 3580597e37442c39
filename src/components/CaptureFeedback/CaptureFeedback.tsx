import type { ReactNode } from 'react';
import type { MediaCapture } from '../../hooks/useMediaCapture';
import { ErrorBanner } from '../ErrorBanner/ErrorBanner';
import { PermissionSheet } from '../PermissionSheet/PermissionSheet';

/** Shows why a capture gave no file: a banner for a refused file, or a sheet for a denied permission. */
export function CaptureFeedback({
  capture,
}: {
  capture: MediaCapture;
}): ReactNode {
  const { denial } = capture;
  return denial ? (
    <PermissionSheet
      permission={denial.permission}
      onChooseFile={() =>
        capture.captureMedia({ source: 'files', kind: denial.kind })
      }
      onClose={capture.dismissDenial}
    />
  ) : (
    <ErrorBanner error={capture.error} />
  );
}
