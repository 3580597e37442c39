import { Dimensions, Platform } from 'react-native';

const MIN_TABLET_WIDTH_DP = 600;

export function getDeviceName(): string {
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'iPad' : 'iPhone';
  }
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_WIDTH_DP
    ? 'Android tablet'
    : 'Android phone';
}
