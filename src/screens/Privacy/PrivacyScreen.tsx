import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/ListRow/ListRow';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import type { ScreenProps } from '../../navigation/stack';
import { PRIVACY_SECTIONS } from './privacySections';

export function PrivacyScreen({
  navigation,
}: ScreenProps<'Privacy'>): ReactNode {
  return (
    <Screen
      header={<ScreenHeader title="Your data" onBack={navigation.goBack} />}
    >
      {PRIVACY_SECTIONS.map(({ icon, title, paragraphs }) => (
        <Card key={title}>
          <ListRow role="heading" icon={icon} title={title} />
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} color="mutedText">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
