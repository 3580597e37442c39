import Shapes from 'lucide-react-native/icons/shapes';
import { type ReactNode, useState } from 'react';
import { ListRow } from '../../components/ListRow/ListRow';
import { CatalogPictureModal } from './CatalogPictureModal';
import { MediaSourceSheet } from './MediaSourceSheet';

interface PictureSheetProps {
  /** The words that the picture illustrates. */
  text: string;
  onChange(ref: string): void;
  onRemove?(): void;
  onClose(): void;
}

/** Contains a virtualized list, so it must not be rendered inside another. */
export function PictureSheet({
  text,
  ...sheetProps
}: PictureSheetProps): ReactNode {
  const [isCatalogOpen, setIsCatalogOpen] = useState(false);

  function selectCatalogPicture(ref: string): void {
    sheetProps.onChange(ref);
    sheetProps.onClose();
  }

  return (
    <MediaSourceSheet title="Choose a picture" kind="picture" {...sheetProps}>
      <ListRow
        icon={Shapes}
        title="Steplark pictures"
        onPress={() => setIsCatalogOpen(true)}
      />
      {isCatalogOpen && (
        <CatalogPictureModal
          text={text}
          onSelect={selectCatalogPicture}
          onClose={() => setIsCatalogOpen(false)}
        />
      )}
    </MediaSourceSheet>
  );
}
