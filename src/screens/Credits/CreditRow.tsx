import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { DismissButton } from '../../components/BottomSheet/DismissButton';
import { ListRow } from '../../components/ListRow/ListRow';
import credits from './credits.generated.json';

type Credit = (typeof credits.assets)[number];

/** Opens the credit's license notice. */
export function CreditRow({ credit }: { credit: Credit }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        title={credit.name}
        description={credit.description}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={credit.name}
          onClose={closeSheet}
          footer={<DismissButton variant="secondary" label="Done" />}
        >
          {credit.paragraphIndexes.map((paragraphIndex, index) => (
            <AppText key={index} variant="caption" color="mutedText">
              {credits.paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
