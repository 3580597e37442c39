import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useScreenShape } from '../../hooks/useScreenShape';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { type Tone, TONE_COLORS } from '../Pill/tones';
import { useStyles } from './Banner.styles';

interface BannerProps {
  message: string;
  icon: LucideIcon;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  icon,
  tone = 'success',
  action,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const { audience, colors } = useTheme();
  const isConsumer = audience === 'consumer';
  // Beside an action, a small phone needs the width for the message.
  const hasIcon = !useScreenShape().isNarrow || !action;
  const { background, content } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      {hasIcon && <Icon icon={icon} color={content} />}
      <AppText
        variant={isConsumer ? 'largeBody' : 'caption'}
        color={content}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant={isConsumer ? 'largeLabel' : 'smallLabel'}
            color={content}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
