import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useContext } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText/AppText';
import { ButtonRowContext } from '../ButtonRow/ButtonRow';
import { Icon } from '../Icon/Icon';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './Button.styles';

const CONTENT_COLORS = {
  primary: 'onAction',
  secondary: 'onTint',
  outline: 'action',
  danger: 'danger',
  text: 'action',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { audience, colors } = useTheme();
  const isInRow = useContext(ButtonRowContext);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isInRow && styles.inRow, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <AppText
        variant={audience === 'consumer' ? 'section' : 'label'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} />}
    </Touchable>
  );
}
