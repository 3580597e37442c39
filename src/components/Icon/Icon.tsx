import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size,
}: IconProps): ReactNode {
  const { colors, sizes } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        size={size ?? sizes.icon}
        strokeWidth={2.25}
      />
    </View>
  );
});
