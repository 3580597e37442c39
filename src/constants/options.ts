import type { AgeBand, Setting } from '../catalog/types';
import type { Team } from '../domain/types';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const AGE_BAND_OPTIONS: Option<AgeBand>[] = [
  { value: 'child', label: 'Child' },
  { value: 'teen', label: 'Teen' },
  { value: 'adult', label: 'Adult' },
  { value: 'older_adult', label: 'Older adult' },
];

export const SETTING_OPTIONS: Option<Setting>[] = [
  { value: 'home', label: 'Home' },
  { value: 'work', label: 'Work' },
  { value: 'school', label: 'School' },
];

export const TEAM_KIND_OPTIONS: Option<Team['kind']>[] = [
  { value: 'family', label: 'Family' },
  { value: 'school', label: 'School' },
  { value: 'work', label: 'Work crew' },
];

export function getOptionLabel<Value>(
  options: Option<Value>[],
  value: Value,
): string {
  return options.find(option => option.value === value)?.label ?? '';
}
