import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { useStyles } from './RowGroup.styles';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card with a divider between its children. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText
          role="heading"
          variant="smallLabel"
          color="mutedText"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={[styles.row, index > 0 && styles.dividedRow]}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}
