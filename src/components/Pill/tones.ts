import type { ColorName } from '../../constants/tokens';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<
  Tone,
  { background: ColorName; content: ColorName }
> = {
  neutral: { background: 'neutralTint', content: 'text' },
  success: { background: 'tint', content: 'onTint' },
  warning: { background: 'warningTint', content: 'onWarningTint' },
  danger: { background: 'dangerTint', content: 'onDangerTint' },
};
