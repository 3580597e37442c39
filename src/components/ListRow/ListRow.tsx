import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './ListRow.styles';

export interface ListRowProps extends Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  description?: string;
  /** Shown on a tinted tile. `leading` takes any other picture. */
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A row with `onPress` has a chevron by default, unless it is destructive. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** The text that stays on one line, because it has no spaces to wrap at. */
  truncatedText?: 'title' | 'description';
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  isDestructive,
  truncatedText,
  ...touchableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...touchableProps}>
      {leading}
      {icon && (
        <View
          style={[styles.iconTile, isDestructive && styles.destructiveTile]}
        >
          <Icon icon={icon} color={isDestructive ? 'onDangerTint' : 'onTint'} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={truncatedText === 'title' ? 1 : undefined}
        >
          {title}
        </AppText>
        {description ? (
          <AppText
            variant="caption"
            color="mutedText"
            numberOfLines={truncatedText === 'description' ? 1 : undefined}
          >
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing ??
        (touchableProps.onPress && !isDestructive && (
          <Icon icon={ChevronRight} color="mutedText" />
        ))}
    </Container>
  );
}
