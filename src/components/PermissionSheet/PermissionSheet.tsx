import CameraOff from 'lucide-react-native/icons/camera-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { CapturePermission } from '../../platform/media';
import { AppText } from '../AppText/AppText';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { ButtonRow } from '../ButtonRow/ButtonRow';
import { Icon } from '../Icon/Icon';
import { useStyles } from './PermissionSheet.styles';

const EXPLANATIONS = {
  camera: {
    icon: CameraOff,
    title: 'Camera access is off',
    message:
      "To take pictures and videos, turn on Camera for Steplark in this phone's settings. You can also choose a file that you already have.",
  },
  microphone: {
    icon: MicOff,
    title: 'Microphone access is off',
    message:
      "To record your voice, turn on Microphone for Steplark in this phone's settings. You can also choose a file that you already have.",
  },
};

interface PermissionSheetProps {
  permission: CapturePermission;
  onChooseFile(): void;
  onClose(): void;
  children?: ReactNode;
}

/** Explains a denied permission and links to the system settings. */
export function PermissionSheet({
  permission,
  onChooseFile,
  onClose,
  children,
}: PermissionSheetProps): ReactNode {
  const styles = useStyles();
  const { permissions, crashReporter } = useServices().adapters;
  const { icon, title, message } = EXPLANATIONS[permission];
  return (
    <BottomSheet
      title={title}
      leading={
        <View style={styles.iconTile}>
          <Icon icon={icon} color="onWarningTint" size={26} />
        </View>
      }
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon={FolderOpen}
            label="Choose a file"
            onPress={onChooseFile}
          />
          <Button
            icon={Settings}
            label="Open settings"
            onPress={() =>
              permissions
                .openSettings()
                .then(onClose, crashReporter.reportError)
            }
          />
        </ButtonRow>
      }
    >
      <AppText color="mutedText">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
