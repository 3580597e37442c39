import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { useConsumer } from '../../context/ConsumerContext';
import { formatTimestamp } from '../../domain/formatting';
import { useCompletionTime } from './useCompletionTime';
import { useStyles } from './PictureCard.styles';

/** Covers a card's buttons once its item is done, so that the card keeps its size. */
export function DoneLabel({ itemId }: { itemId: string }): ReactNode {
  const styles = useStyles();
  const { timezone } = useConsumer();
  const completionTime = useCompletionTime(itemId);
  return (
    completionTime && (
      <View style={styles.doneLabel}>
        <Icon icon={Check} color="onTint" />
        <AppText variant="section" color="onTint" maxScale={1}>
          {`Done at ${formatTimestamp(completionTime, timezone)}`}
        </AppText>
      </View>
    )
  );
}
