import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { type Tone, TONE_COLORS } from './tones';
import { useStyles } from './Pill.styles';

export interface PillProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export function Pill({ label, icon, tone = 'neutral' }: PillProps): ReactNode {
  const styles = useStyles();
  const { audience, colors, sizes } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={content} size={sizes.icon * 0.75} />}
      <AppText
        variant={audience === 'consumer' ? 'largeLabel' : 'smallLabel'}
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}
