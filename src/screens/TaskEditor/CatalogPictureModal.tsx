import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { Modal } from 'react-native';
import searchIllustration from '../../../assets/illustrations/search.png';
import { ActivityTracker } from '../../components/ActivityTracker/ActivityTracker';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { SearchField } from '../../components/SearchField/SearchField';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { Touchable } from '../../components/Touchable/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { rankPictures, searchPictures } from '../../domain/catalogPictures';
import { useStyles } from './TaskEditorScreen.styles';

const TITLE = 'Steplark pictures';
const MIN_CARD_WIDTH = 104;

interface CatalogPictureModalProps {
  /** Without a query, the pictures that match this text come first. */
  text: string;
  onSelect(ref: string): void;
  onClose(): void;
}

/** A modal rather than a route, because it opens above sheets. */
export function CatalogPictureModal({
  text,
  onSelect,
  onClose,
}: CatalogPictureModalProps): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const pictures = useMemo(
    () => (deferredQuery ? searchPictures(deferredQuery) : rankPictures(text)),
    [deferredQuery, text],
  );

  return (
    <Modal
      aria-label={TITLE}
      // On iOS, an opaque Modal detaches the root view, whose safe area then misses a rotation.
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ActivityTracker>
        <Screen
          scrolling="custom"
          width="wide"
          header={
            <ScreenHeader
              title={TITLE}
              onBack={onClose}
              toolbar={
                <SearchField
                  label="Search pictures"
                  value={query}
                  onChangeText={setQuery}
                />
              }
            />
          }
        >
          <ScreenList
            // Each query starts at the top.
            key={deferredQuery}
            data={pictures}
            keyExtractor={picture => picture.ref}
            renderItem={({ item: { ref, label, task } }) => (
              <Card style={styles.pictureCard}>
                <Touchable
                  onPress={() => onSelect(ref)}
                  style={styles.pictureOption}
                >
                  <TaskPicture
                    task={{ image_ref: ref, category: task.category }}
                    style={styles.pictureTile}
                  />
                  <AppText variant="caption" numberOfLines={3} isCentered>
                    {label}
                  </AppText>
                </Touchable>
              </Card>
            )}
            minColumnWidth={MIN_CARD_WIDTH * Math.sqrt(textScale)}
            initialNumToRender={5}
            windowSize={5}
            ListEmptyComponent={
              <EmptyState
                illustration={searchIllustration}
                title="No pictures found"
                message="Try another word, or go back and take a photo."
              />
            }
          />
        </Screen>
      </ActivityTracker>
    </Modal>
  );
}
