import type { ReactNode } from 'react';
import { ChipField } from '../../components/ChipField/ChipField';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import type { Option } from '../../constants/options';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  type AppearancePreference,
  setAppearance,
  setTextScale,
} from '../../redux/slices/installationSlice';

const APPEARANCE_OPTIONS: Option<AppearancePreference>[] = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const TEXT_SCALE_OPTIONS: Option<number>[] = [
  { value: 1, label: 'Standard' },
  { value: 1.25, label: 'Large' },
  { value: 1.5, label: 'Largest' },
];

export function AppearanceGroup(): ReactNode {
  const dispatch = useAppDispatch();
  const { appearance, textScale } = useAppSelector(state => state.installation);
  return (
    <RowGroup title="Appearance">
      <ChipField
        label="Colors"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={value => dispatch(setAppearance(value))}
      />
      <ChipField
        label="Text size"
        options={TEXT_SCALE_OPTIONS}
        value={textScale}
        onChange={value => dispatch(setTextScale(value))}
      />
    </RowGroup>
  );
}
