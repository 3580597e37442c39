import type { ReactNode } from 'react';
import { useIsCompact } from '../../hooks/useContentLayout';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { MediaSource } from '../../platform/adapters';
import { Illustration } from './Illustration';

/** The picture above a form. It is omitted where it would push the form's button out of view. */
export function FormIllustration({
  source,
}: {
  source: MediaSource;
}): ReactNode {
  const { isLandscapePhone } = useScreenShape();
  const isCompact = useIsCompact();
  return isLandscapePhone || isCompact ? null : (
    <Illustration source={source} size={130} />
  );
}
