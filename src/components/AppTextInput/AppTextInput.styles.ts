import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  input: { color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
}));
