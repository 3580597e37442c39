import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button/Button';
import { useConsumer } from '../../context/ConsumerContext';
import { useAppSelector } from '../../redux/hooks';
import { selectDayChoices } from '../../redux/selectors/day';

export function ChooseButton({ style }: Pick<ButtonProps, 'style'>): ReactNode {
  const navigation = useNavigation();
  const consumer = useConsumer();
  const hasChoices = useAppSelector(
    state => selectDayChoices(state, consumer).length > 0,
  );
  return (
    hasChoices && (
      <Button
        variant="outline"
        icon={Hand}
        label="Choose"
        onPress={() => navigation.navigate('SelfSelect')}
        style={style}
      />
    )
  );
}
