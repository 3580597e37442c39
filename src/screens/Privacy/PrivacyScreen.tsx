import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Column, Columns } from '../../components/Columns/Columns';
import { ListRow } from '../../components/ListRow/ListRow';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import type { ScreenProps } from '../../navigation/stack';
import { PRIVACY_SECTIONS } from './privacySections';

const MIDDLE_INDEX = Math.floor(PRIVACY_SECTIONS.length / 2);
const SECTIONS_BY_COLUMN = [
  PRIVACY_SECTIONS.slice(0, MIDDLE_INDEX),
  PRIVACY_SECTIONS.slice(MIDDLE_INDEX),
];

export function PrivacyScreen({
  navigation,
}: ScreenProps<'Privacy'>): ReactNode {
  return (
    <Screen
      width="wide"
      header={<ScreenHeader title="Your data" onBack={navigation.goBack} />}
    >
      <Columns>
        {SECTIONS_BY_COLUMN.map((sections, columnIndex) => (
          <Column key={columnIndex}>
            {sections.map(({ icon, title, paragraphs }) => (
              <Card key={title}>
                <ListRow role="heading" icon={icon} title={title} />
                {paragraphs.map(paragraph => (
                  <AppText key={paragraph} color="mutedText">
                    {paragraph}
                  </AppText>
                ))}
              </Card>
            ))}
          </Column>
        ))}
      </Columns>
    </Screen>
  );
}
