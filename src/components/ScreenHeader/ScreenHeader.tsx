import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { useStyles } from './ScreenHeader.styles';

interface ScreenHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  onBack?(): void;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  onBack,
  children,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        {overline && (
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={1}
            maxScale={1.3}
          >
            {overline}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={onBack ? 'section' : 'title'}
          numberOfLines={2}
          maxScale={1.3}
        >
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}
