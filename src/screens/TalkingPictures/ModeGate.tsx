import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppIcon } from '../../components/AppIcon/AppIcon';
import { IconButton } from '../../components/IconButton/IconButton';
import { CaregiverScope } from '../../context/CaregiverScope';
import { useMotion } from '../../context/MotionContext';
import { PreviewContext } from '../../context/PreviewContext';
import { useServices } from '../../context/ServicesContext';
import { useScreenShape } from '../../hooks/useScreenShape';
import { PinSheet } from './PinSheet';
import { useStyles } from './ModeGate.styles';

const HOLD_DURATION_MS = 2000;
const GEAR_TIMEOUT_MS = 5000;

/** The header row: the app icon to hold, `children`, and the gear that the hold reveals. */
export function ModeGate({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { audioPlayer } = useServices();
  const motion = useMotion();
  const { isShort } = useScreenShape();
  const preview = useContext(PreviewContext);
  const [stage, setStage] = useState<'hidden' | 'gear' | 'pin'>('hidden');
  const openGate = preview?.closePreview ?? (() => setStage('pin'));

  useEffect(() => {
    if (stage === 'gear') {
      const timer = setTimeout(() => setStage('hidden'), GEAR_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [stage]);

  function revealGear(): void {
    void audioPlayer.playSound('gate');
    setStage('gear');
  }

  return (
    <View style={styles.row}>
      {/* The icon has no pressed state, because it must not look like a control. */}
      <Pressable
        role="img"
        aria-label="Steplark"
        accessibilityActions={[
          { name: 'openCaregiverMode', label: 'Caregiver mode' },
        ]}
        onAccessibilityAction={openGate}
        delayLongPress={HOLD_DURATION_MS}
        onLongPress={revealGear}
        style={styles.corner}
      >
        <AppIcon size={isShort ? 48 : 58} />
      </Pressable>
      {children}
      <View style={styles.corner}>
        {stage !== 'hidden' && (
          <Animated.View entering={motion.fadeIn} exiting={motion.fadeOut}>
            <IconButton
              icon={Settings}
              label="Caregiver mode"
              onPress={openGate}
            />
          </Animated.View>
        )}
      </View>
      {stage === 'pin' && (
        <CaregiverScope>
          <PinSheet onClose={() => setStage('hidden')} />
        </CaregiverScope>
      )}
    </View>
  );
}
