import type { ReactNode } from 'react';
import { Card } from '../../components/Card/Card';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { useTheme } from '../../context/ThemeContext';
import type { ScreenProps } from '../../navigation/stack';
import { CreditRow } from './CreditRow';
import credits from './credits.generated.json';
import { useStyles } from './LicensesScreen.styles';

const MIN_CARD_WIDTH = 310;

export function LicensesScreen({
  navigation,
}: ScreenProps<'Licenses'>): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  return (
    <Screen
      scrolling="custom"
      width="wide"
      header={
        <ScreenHeader title="Open-source licenses" onBack={navigation.goBack} />
      }
    >
      <ScreenList
        data={credits.packages}
        minColumnWidth={MIN_CARD_WIDTH * textScale}
        keyExtractor={credit => credit.name}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <CreditRow credit={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
