import type { ReactNode } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Button, type ButtonProps } from '../Button/Button';
import { DismissalContext } from './useDismissal';

/** A button for the footer of a BottomSheet that closes it with its exit animation. */
export function DismissButton(props: Omit<ButtonProps, 'onPress'>): ReactNode {
  const dismissSheet = useRequiredContext(DismissalContext, 'DismissalContext');
  return <Button {...props} onPress={dismissSheet} />;
}
