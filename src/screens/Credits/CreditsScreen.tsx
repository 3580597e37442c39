import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import type { ScreenProps } from '../../navigation/stack';
import { CreditRow } from './CreditRow';
import credits from './credits.generated.json';

export function CreditsScreen({
  navigation,
}: ScreenProps<'Credits'>): ReactNode {
  return (
    <Screen
      header={<ScreenHeader title="Credits" onBack={navigation.goBack} />}
    >
      <RowGroup title="Pictures, voice and type">
        {credits.assets.map(credit => (
          <CreditRow key={credit.name} credit={credit} />
        ))}
      </RowGroup>
      <RowGroup title="Software">
        <ListRow
          title="Open-source licenses"
          description="The packages that Steplark is built with"
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </Screen>
  );
}
