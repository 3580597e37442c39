import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './Columns.styles';

/** Shows its `Column` children side by side on a wide screen, and stacked on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().columns}>{children}</View>;
}

export function Column({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().column}>{children}</View>;
}
