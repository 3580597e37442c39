import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import restIllustration from '../../../assets/illustrations/rest.png';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { useConsumer } from '../../context/ConsumerContext';
import { useTheme } from '../../context/ThemeContext';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectDayChoices } from '../../redux/selectors/day';
import { ChoiceCard } from './ChoiceCard';

const MIN_CARD_WIDTH = 160;
const MIN_COMPACT_CARD_WIDTH = 130;

export function SelfSelectScreen({
  navigation,
}: ScreenProps<'SelfSelect'>): ReactNode {
  const consumer = useConsumer();
  const { textScale } = useTheme();
  const minCardWidth = useScreenShape().isShort
    ? MIN_COMPACT_CARD_WIDTH
    : MIN_CARD_WIDTH;
  const choices = useAppSelector(state => selectDayChoices(state, consumer));
  return (
    <Screen
      scrolling="custom"
      width="wide"
      header={
        <ScreenHeader
          title={'What would you like to\u00A0do?'}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button icon={ArrowLeft} label="My list" onPress={navigation.goBack} />
      }
    >
      <ScreenList
        data={choices}
        keyExtractor={choice => choice.item.id}
        renderItem={({ item }) => <ChoiceCard choice={item} />}
        minColumnWidth={minCardWidth * textScale}
        ListEmptyComponent={
          <EmptyState
            illustration={restIllustration}
            title={'Nothing to choose right\u00A0now'}
          />
        }
      />
    </Screen>
  );
}
