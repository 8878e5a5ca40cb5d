import type { CategoryKey } from '@foiquanto/domain/categories';

export type Scheme = 'light' | 'dark';

const LIGHT = {
  canvas: '#F1F5F6',
  card: '#FFFFFF',
  well: '#E4EBED',
  raised: '#FFFFFF',
  hairline: '#DAE3E6',
  outline: '#75878E',
  bar: '#0D2229',
  barPick: '#29434C',
  scrim: '#00000073',
  brand: '#3FD8F2',
  brandWell: '#86E7F8',
  brandPaper: '#FFFFFF',
  brandTint: '#D5F4FA',
  gainTint: '#DFF3E7',
  cautionTint: '#FCEFD6',
  dangerTint: '#FCE6E6',
  ink: '#0B1D23',
  inkMuted: '#4A5E66',
  brandText: '#00687D',
  gain: '#0F7040',
  caution: '#8A5200',
  danger: '#B8282F',
  onDanger: '#FFFFFF',
  onBrand: '#04222A',
  onBrandMuted: '#0C4654',
  onBar: '#A9BEC5',
  onBarPick: '#FFFFFF',
};

export type Palette = typeof LIGHT;
export type ColorName = keyof Palette;

const DARK: Palette = {
  canvas: '#0A1114',
  card: '#162126',
  well: '#223037',
  raised: '#3A4C55',
  hairline: '#293940',
  outline: '#6E828A',
  bar: '#25353C',
  barPick: '#41565F',
  scrim: '#00000073',
  brand: '#35C8E2',
  brandWell: '#76DCEE',
  brandPaper: '#E9FAFD',
  brandTint: '#10363F',
  gainTint: '#14332A',
  cautionTint: '#372C17',
  dangerTint: '#3D2226',
  ink: '#EDF5F7',
  inkMuted: '#A3B5BC',
  brandText: '#6FDDF0',
  gain: '#5FD69B',
  caution: '#F2B95C',
  danger: '#FF9490',
  onDanger: '#2A0A0C',
  onBrand: '#04222A',
  onBrandMuted: '#0A404D',
  onBar: '#B0C2C8',
  onBarPick: '#FFFFFF',
};

export const PALETTES: Record<Scheme, Palette> = { light: LIGHT, dark: DARK };

/** A text colour with the fill that it is readable on. */
export const TONES = {
  neutral: { ink: 'inkMuted', fill: 'well' },
  brand: { ink: 'brandText', fill: 'brandTint' },
  gain: { ink: 'gain', fill: 'gainTint' },
  caution: { ink: 'caution', fill: 'cautionTint' },
  danger: { ink: 'danger', fill: 'dangerTint' },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName }>;
export type Tone = keyof typeof TONES;

const CATEGORY_COLORS: Record<CategoryKey, Record<Scheme, string>> = {
  food: { light: '#B04500', dark: '#FFA267' },
  delivery: { light: '#C02A45', dark: '#FF909F' },
  groceries: { light: '#3A7418', dark: '#93D46B' },
  transport: { light: '#1F5FCB', dark: '#86B4FF' },
  housing: { light: '#6548CC', dark: '#B5A4FF' },
  utilities: { light: '#856200', dark: '#F0CB52' },
  health: { light: '#00735F', dark: '#55D6B9' },
  education: { light: '#3F51B0', dark: '#A0AEFA' },
  leisure: { light: '#9333B5', dark: '#DC9BF5' },
  shopping: { light: '#B42878', dark: '#FA94C8' },
  subscriptions: { light: '#7B3FBF', dark: '#C8A0FA' },
  personalCare: { light: '#A6405F', dark: '#F2A3BA' },
  pets: { light: '#8A562B', dark: '#DDB088' },
  travel: { light: '#0A68A3', dark: '#6EC3F7' },
  taxesFees: { light: '#66652A', dark: '#C9C783' },
  giftsDonations: { light: '#A32F98', dark: '#EE9AE3' },
  debts: { light: '#9E4532', dark: '#F0A08C' },
  businessCosts: { light: '#0B6E72', dark: '#62D1D4' },
  other: { light: '#55666D', dark: '#AAB9BF' },
  salary: { light: '#0F7040', dark: '#5FD69B' },
  business: { light: '#0B6E72', dark: '#62D1D4' },
  investments: { light: '#2A5FA8', dark: '#8FB9F2' },
  refunds: { light: '#566F12', dark: '#B7D467' },
  otherIncome: { light: '#446B58', dark: '#9CC7B0' },
};

/** What colours a tile, a chip or a bar: a tone, or a category's own colour. */
export type Look = Tone | CategoryKey;

export interface Tint {
  ink: string;
  fill: string;
}

const ALPHA_18_PERCENT = '2E';

function isTone(look: Look): look is Tone {
  return look in TONES;
}

export function tintOf(look: Look, scheme: Scheme): Tint {
  if (isTone(look)) {
    const { ink, fill } = TONES[look];
    return { ink: PALETTES[scheme][ink], fill: PALETTES[scheme][fill] };
  }
  const colors = CATEGORY_COLORS[look];
  return { ink: colors[scheme], fill: colors.dark + ALPHA_18_PERCENT };
}
