import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  doneButton: { width: '100%', maxWidth: 520, alignSelf: 'center' },
}));
