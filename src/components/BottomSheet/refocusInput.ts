import { Platform, TextInput } from 'react-native';

const WINDOW_FOCUS_DELAY_MS = 150;

/** On Android, autoFocus runs before a Modal's window has focus, so it opens no keyboard. */
export function refocusInput(): void {
  if (Platform.OS === 'android') {
    setTimeout(() => {
      const input = TextInput.State.currentlyFocusedInput();
      input?.blur();
      input?.focus();
    }, WINDOW_FOCUS_DELAY_MS);
  }
}
