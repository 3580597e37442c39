import { Children, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  type ColorName,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { preventTimeWrapping } from '../../domain/formatting';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits the text scale inside a shape of fixed size. */
  maxScale?: number;
}

/** Headings grow by as many points as body text does, so that words still fit a phone at 200%. */
export function getTextStyle(
  variant: TextVariant,
  textScale: number,
): Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>> {
  const { size, font } = TEXT_VARIANTS[variant];
  const fontSize =
    size + Math.min(size, TEXT_VARIANTS.body.size) * (textScale - 1);
  return {
    fontFamily: font,
    fontSize,
    lineHeight: Math.round(fontSize * (size > 20 ? 1.22 : 1.36)),
  };
}

function joinTimeParts(children: ReactNode): ReactNode {
  if (Array.isArray(children)) {
    return Children.map(children, joinTimeParts);
  }
  return typeof children === 'string'
    ? preventTimeWrapping(children)
    : children;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  maxScale = Infinity,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, textScale } = useTheme();
  return (
    <Text
      // The theme's text scale already includes the system's.
      allowFontScaling={false}
      style={[
        getTextStyle(variant, Math.min(textScale, maxScale)),
        { color: colors[color], textAlign: isCentered ? 'center' : undefined },
        style,
      ]}
      {...textProps}
    >
      {joinTimeParts(children)}
    </Text>
  );
}
