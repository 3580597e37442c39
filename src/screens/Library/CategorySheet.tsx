import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { Touchable } from '../../components/Touchable/Touchable';
import { formatCount } from '../../domain/formatting';
import {
  type LibraryEntry,
  type LibraryFilters,
  matchesFilters,
} from '../../domain/library';
import { useScreenShape } from '../../hooks/useScreenShape';
import { summarizeCategories } from './categories';
import { useStyles } from './CategorySheet.styles';

interface CategorySheetProps {
  entries: LibraryEntry[];
  filters: LibraryFilters;
  onSelect(categoryKey: string): void;
  onClose(): void;
}

export function CategorySheet({
  entries,
  filters,
  onSelect,
  onClose,
}: CategorySheetProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useScreenShape();
  const categories = summarizeCategories(
    entries.filter(entry => matchesFilters(entry, filters)),
  );

  function selectCategory(categoryKey: string): void {
    onClose();
    onSelect(categoryKey);
  }

  return (
    <BottomSheet title="Categories" onClose={onClose}>
      <View style={styles.grid}>
        {categories.map(({ key, name, taskCount, picture }) => (
          <Touchable
            key={key}
            onPress={() => selectCategory(key)}
            style={[styles.category, isWide && styles.wideCategory]}
          >
            <TaskPicture task={picture} style={styles.picture} />
            <AppText variant="smallLabel" isCentered>
              {name}
            </AppText>
            <AppText variant="caption" color="mutedText" isCentered>
              {formatCount(taskCount, 'task')}
            </AppText>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}
