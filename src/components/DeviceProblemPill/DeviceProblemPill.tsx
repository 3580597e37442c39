import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import type { DeviceProblem } from '../../domain/deviceHealth';
import { Pill } from '../Pill/Pill';

const ICONS = {
  no_device: Smartphone,
  alerts_off: BellOff,
  alerts_inexact: Timer,
  alerts_ending: BellOff,
  storage_full: HardDrive,
  not_synced: CloudOff,
};

export function DeviceProblemPill({
  problem,
}: {
  problem: DeviceProblem;
}): ReactNode {
  return (
    <Pill tone="warning" icon={ICONS[problem.kind]} label={problem.message} />
  );
}
