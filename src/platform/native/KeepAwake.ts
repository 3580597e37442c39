import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { useEffect } from 'react';

// The library keeps one flag, and two instances overlap during a screen transition.
let mountedCount = 0;

export function KeepAwake(): null {
  useEffect(() => {
    mountedCount += 1;
    activateKeepAwake();
    return () => {
      mountedCount -= 1;
      if (mountedCount === 0) {
        deactivateKeepAwake();
      }
    };
  }, []);
  return null;
}
