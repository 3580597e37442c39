import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useStyles } from './ReportsScreen.styles';

/** Scrolls apart from the Screen, so that a new key resets the position and keeps the header. */
export function ReportScrollView({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { padding } = useContentLayout();
  return (
    <ScrollView contentContainerStyle={[styles.content, padding]}>
      {children}
    </ScrollView>
  );
}
