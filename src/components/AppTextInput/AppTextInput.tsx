import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch } from '../../redux/hooks';
import { recordCaregiverActivity } from '../../redux/thunks/mode';
import { getTextStyle } from '../AppText/AppText';
import { useStyles } from './AppTextInput.styles';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare input in the app's type. Typing counts as caregiver activity. */
export function AppTextInput({
  style,
  onChangeText,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { colors, isDark, textScale } = useTheme();
  const { fontFamily, fontSize } = getTextStyle('body', textScale);

  function handleChangeText(text: string): void {
    dispatch(recordCaregiverActivity());
    onChangeText?.(text);
  }

  return (
    <TextInput
      allowFontScaling={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.action}
      onChangeText={handleChangeText}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...inputProps}
    />
  );
}
