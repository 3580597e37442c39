import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../Icon/Icon';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './IconButton.styles';

const ICON_COLORS = {
  primary: 'onAction',
  raised: 'text',
  tinted: 'onTint',
  plain: 'text',
} as const;

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({
  icon,
  label,
  variant = 'raised',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { sizes } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={sizes.icon + 2} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}
