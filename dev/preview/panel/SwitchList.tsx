import { type ReactNode, useEffect, useState } from 'react';
import {
  type PhoneSwitches,
  readSwitches,
  subscribeToSwitches,
  writeSwitches,
} from '../phoneSwitches';
import type { Phone } from './phones';

const DELAY_MS = 3000;

const SWITCH_LABELS: Record<keyof PhoneSwitches, string> = {
  isOffline: 'Offline',
  delayMs: 'Slow server',
  isRefusing: 'Server refuses',
  restrictsPower: 'Restrict battery use',
  deniesNotifications: 'Deny notifications',
  deniesExactAlarms: 'Deny exact alarms',
  deniesCamera: 'Deny camera',
  deniesMicrophone: 'Deny microphone',
  isStorageFull: 'Full disk',
};

export function SwitchList({ phone }: { phone: Phone }): ReactNode {
  const [switches, setSwitches] = useState(() => readSwitches(phone.name));
  useEffect(
    () =>
      subscribeToSwitches(phone.name, () =>
        setSwitches(readSwitches(phone.name)),
      ),
    [phone.name],
  );

  function setSwitch(name: keyof PhoneSwitches, isOn: boolean): void {
    if (name === 'delayMs') {
      writeSwitches(phone.name, { delayMs: isOn ? DELAY_MS : 0 });
    } else {
      writeSwitches(phone.name, { [name]: isOn });
    }
  }

  return (
    <fieldset>
      <legend>{phone.label}</legend>
      {(Object.keys(SWITCH_LABELS) as (keyof PhoneSwitches)[]).map(name => (
        <label key={name}>
          <input
            type="checkbox"
            checked={Boolean(switches[name])}
            onChange={event => setSwitch(name, event.target.checked)}
          />
          {SWITCH_LABELS[name]}
        </label>
      ))}
    </fieldset>
  );
}
