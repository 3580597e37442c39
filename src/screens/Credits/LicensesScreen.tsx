import type { ReactNode } from 'react';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import type { ScreenProps } from '../../navigation/stack';
import { CreditRow } from './CreditRow';
import credits from './credits.generated.json';

export function LicensesScreen({
  navigation,
}: ScreenProps<'Licenses'>): ReactNode {
  return (
    <Screen
      scrolling="custom"
      header={
        <ScreenHeader title="Open-source licenses" onBack={navigation.goBack} />
      }
    >
      <ScreenList
        data={credits.packages}
        keyExtractor={credit => credit.name}
        renderItem={({ item }) => (
          <RowGroup>
            <CreditRow credit={item} />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
