import type { TileColor } from '../catalog/types';

/** Consumer screens have larger controls and stronger contrast than caregiver screens. */
export type Audience = 'caregiver' | 'consumer';

const LIGHT_COLORS = {
  page: '#F6F9F7',
  card: '#FFFFFF',
  action: '#047857',
  onAction: '#FFFFFF',
  progress: '#059669',
  chartBar: '#6EE7B7',
  tint: '#D1FAE5',
  onTint: '#064E3B',
  text: '#111827',
  mutedText: '#4B5563',
  outline: '#DFE5E2',
  controlOutline: '#7B8490',
  neutralTint: '#EFF3F1',
  danger: '#C81E1E',
  dangerTint: '#FEE2E2',
  onDangerTint: '#7F1D1D',
  warningTint: '#FEF0C0',
  onWarningTint: '#78350F',
  backdrop: 'rgba(11, 17, 13, 0.45)',
  shadow: 'rgba(17, 24, 39, 0.07)',
  strongShadow: 'rgba(17, 24, 39, 0.16)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  page: '#0B110D',
  card: '#15201A',
  action: '#34D399',
  onAction: '#0B110D',
  progress: '#34D399',
  chartBar: '#047857',
  tint: '#064E3B',
  onTint: '#A7F3D0',
  text: '#F9FAFB',
  mutedText: '#B6C0BB',
  outline: '#273F32',
  controlOutline: '#6B8277',
  neutralTint: '#213128',
  danger: '#F87171',
  dangerTint: '#4C1515',
  onDangerTint: '#FECACA',
  warningTint: '#43300A',
  onWarningTint: '#FDE68A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  strongShadow: 'rgba(0, 0, 0, 0.6)',
};

export const COLORS: Record<Audience, Record<'light' | 'dark', Colors>> = {
  caregiver: { light: LIGHT_COLORS, dark: DARK_COLORS },
  consumer: {
    light: {
      ...LIGHT_COLORS,
      action: '#065F46',
      mutedText: '#414B59',
      danger: '#A81818',
    },
    dark: { ...DARK_COLORS, action: '#A7F3D0', danger: '#FA8A8A' },
  },
};

/** Picture tiles, and whatever lies on them, are the same in both themes. */
export const TILE_COLORS: Record<TileColor, string> = {
  blue: '#CFE4FD',
  pink: '#FCE0EE',
  yellow: '#FEF0C0',
  green: '#D1FAE5',
  purple: '#E9E2FE',
  orange: '#FFE4D1',
};
export const PICTURE_COLORS = COLORS.consumer.light;
export const VIDEO_COLORS = COLORS.consumer.dark;

const FONTS = {
  regular: 'Lexend-Regular',
  medium: 'Lexend-Medium',
  semiBold: 'Lexend-SemiBold',
  bold: 'Lexend-Bold',
};

export const TEXT_VARIANTS = {
  clock: { size: 46, font: FONTS.bold },
  step: { size: 30, font: FONTS.semiBold },
  title: { size: 28, font: FONTS.bold },
  cardTitle: { size: 26, font: FONTS.semiBold },
  section: { size: 22, font: FONTS.semiBold },
  largeLabel: { size: 18, font: FONTS.semiBold },
  largeBody: { size: 18, font: FONTS.regular },
  label: { size: 16, font: FONTS.semiBold },
  body: { size: 16, font: FONTS.regular },
  smallLabel: { size: 14, font: FONTS.semiBold },
  caption: { size: 14, font: FONTS.regular },
  tab: { size: 12, font: FONTS.medium },
};
export type TextVariant = keyof typeof TEXT_VARIANTS;
/** On consumer screens, a longer task title is set one size smaller. */
export const MAX_SHORT_TITLE_LENGTH = 28;

export const SPACING = { page: 20, card: 16, gap: 12, small: 8, tiny: 4 };

export const SIZES = {
  caregiver: {
    touchTarget: 48,
    controlHeight: 52,
    controlRadius: 16,
    cardRadius: 20,
    icon: 20,
  },
  consumer: {
    touchTarget: 64,
    controlHeight: 64,
    controlRadius: 20,
    cardRadius: 28,
    icon: 26,
  },
};
