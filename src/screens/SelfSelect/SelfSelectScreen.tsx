import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import restIllustration from '../../../assets/illustrations/rest.png';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FooterButton } from '../../components/FooterButton/FooterButton';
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

const MIN_CARD_WIDTHS = { short: 130, regular: 150, tablet: 220 };

function useMinCardWidth(): number {
  const { isShort, isWide } = useScreenShape();
  if (isShort) {
    return MIN_CARD_WIDTHS.short;
  }
  return isWide ? MIN_CARD_WIDTHS.tablet : MIN_CARD_WIDTHS.regular;
}

export function SelfSelectScreen({
  navigation,
}: ScreenProps<'SelfSelect'>): ReactNode {
  const consumer = useConsumer();
  const { textScale } = useTheme();
  const minCardWidth = useMinCardWidth();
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
        <FooterButton
          icon={ArrowLeft}
          label="My list"
          onPress={navigation.goBack}
        />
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
