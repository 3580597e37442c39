import ListChecks from 'lucide-react-native/icons/list-checks';
import Shapes from 'lucide-react-native/icons/shapes';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { IconButton } from '../../components/IconButton/IconButton';
import { useStyles } from './BrowseBar.styles';
import { getCategoryName } from './categories';

interface BrowseBarProps {
  categoryKey: string | null;
  onOpenSheet(sheet: 'categories' | 'routines'): void;
  onClearCategory(): void;
}

export function BrowseBar({
  categoryKey,
  onOpenSheet,
  onClearCategory,
}: BrowseBarProps): ReactNode {
  const styles = useStyles();
  if (categoryKey) {
    return (
      <View style={styles.categoryHeader}>
        <AppText
          role="heading"
          variant="largeLabel"
          color="onTint"
          style={styles.categoryName}
        >
          {getCategoryName(categoryKey)}
        </AppText>
        <IconButton
          variant="tinted"
          icon={X}
          label="Show all categories"
          onPress={onClearCategory}
        />
      </View>
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Shapes}
        label="Categories"
        style={styles.button}
        onPress={() => onOpenSheet('categories')}
      />
      <Button
        variant="secondary"
        icon={ListChecks}
        label="Routines"
        style={styles.button}
        onPress={() => onOpenSheet('routines')}
      />
    </ButtonRow>
  );
}
