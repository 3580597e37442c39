import {
  createContext,
  type ReactNode,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { type Audience, COLORS, type Colors, SIZES } from '../constants/tokens';
import { useAppSelector } from '../redux/hooks';

const MAX_TEXT_SCALE = 2;

export interface Theme {
  audience: Audience;
  colors: Colors;
  isDark: boolean;
  sizes: (typeof SIZES)[Audience];
  /** The system's font scale multiplied by the app's text size setting. */
  textScale: number;
}

const ThemeContext = createContext<Theme>({
  audience: 'caregiver',
  colors: COLORS.caregiver.light,
  isDark: false,
  sizes: SIZES.caregiver,
  textScale: 1,
});

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function ThemeProvider({
  audience,
  children,
}: {
  audience: Audience;
  children: ReactNode;
}): ReactNode {
  const installation = useAppSelector(state => state.installation);
  const systemScheme = useSyncExternalStore(
    subscribeToAppearance,
    Appearance.getColorScheme,
  );
  const { fontScale } = useWindowDimensions();
  const isDark =
    (installation.appearance === 'system'
      ? systemScheme
      : installation.appearance) === 'dark';
  const textScale = Math.min(
    Math.max(fontScale, 1) * installation.textScale,
    MAX_TEXT_SCALE,
  );

  const theme = useMemo(
    () => ({
      audience,
      colors: COLORS[audience][isDark ? 'dark' : 'light'],
      isDark,
      sizes: SIZES[audience],
      textScale,
    }),
    [audience, isDark, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
