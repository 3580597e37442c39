import { memo, type ReactNode } from 'react';
import { Card } from '../../components/Card/Card';
import { Touchable } from '../../components/Touchable/Touchable';
import { useAppSelector } from '../../redux/hooks';
import { areDayItemListsEqual } from '../../redux/selectors/day';
import { selectBoardItems } from './boardSelectors';
import { PersonItems, type PersonItemsProps } from './PersonItems';
import { PersonSummary } from './PersonSummary';
import { useStyles } from './CrewBoard.styles';

interface BoardCardProps extends Omit<PersonItemsProps, 'dayItems'> {
  isExpanded: boolean;
  onToggle(consumerId: string): void;
}

export const BoardCard = memo(function BoardCard({
  isExpanded,
  onToggle,
  ...itemsProps
}: BoardCardProps): ReactNode {
  const styles = useStyles();
  const { consumer } = itemsProps;
  const dayItems = useAppSelector(
    state => selectBoardItems(state, consumer),
    areDayItemListsEqual,
  );
  return (
    <Card role="group" aria-label={consumer.display_name} style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onToggle(consumer.id)}
        style={styles.cardHeader}
      >
        <PersonSummary
          consumer={consumer}
          dayItems={dayItems}
          isExpanded={isExpanded}
        />
      </Touchable>
      {isExpanded && <PersonItems dayItems={dayItems} {...itemsProps} />}
    </Card>
  );
});
