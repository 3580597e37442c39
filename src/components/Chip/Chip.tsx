import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useScreenShape } from '../../hooks/useScreenShape';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Chip.styles';
import { useChipBar } from './useChipBar';

interface ChipProps {
  label: string;
  isSelected: boolean;
  /** A chip with the button role opens a menu. */
  role?: 'radio' | 'checkbox' | 'button';
  onPress(): void;
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { maxWidth, onLayout } = useChipBar(isSelected);
  const fillsRow =
    useScreenShape().isNarrow && maxWidth === undefined && role !== 'button';
  const color = isSelected ? 'onAction' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={[
        styles.chip,
        fillsRow && styles.filling,
        isSelected && styles.selected,
        maxWidth !== undefined && { maxWidth },
      ]}
    >
      <AppText
        variant="smallLabel"
        numberOfLines={maxWidth ? 1 : undefined}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
      {role === 'button' && <Icon icon={ChevronDown} color={color} size={16} />}
    </Touchable>
  );
}
