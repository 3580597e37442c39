import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../Button/Button';
import { useStyles } from './FooterButton.styles';

/** The only button in a wide Screen's footer. It does not stretch across a tablet. */
export function FooterButton(props: Omit<ButtonProps, 'style'>): ReactNode {
  return <Button style={useStyles().button} {...props} />;
}
