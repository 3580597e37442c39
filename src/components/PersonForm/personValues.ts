import type { Fields } from '../../domain/types';

export type PersonValues = Fields<'consumers'>;

export function buildNewPersonValues(timezone: string): PersonValues {
  return {
    display_name: '',
    age_band: 'adult',
    timezone,
    pin_hash: '',
    list_layout: 'whole_list',
    voice: 'builtin',
    speech_rate: 1,
  };
}
