import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { StepPlayer } from './StepPlayer';

/** The route holds a copy of the item, so a remote change never alters or closes an open player. */
export function StepPlayerScreen({
  navigation,
  route,
}: ScreenProps<'StepPlayer'>): ReactNode {
  return <StepPlayer {...route.params} onClose={navigation.goBack} />;
}
