import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { IconButton } from '../IconButton/IconButton';

export function SettingsButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
