import { CATEGORY_KEYS } from '@foiquanto/domain/categories';
import { describe, expect, test } from 'vitest';
import { PALETTES, tintOf, type ColorName } from './palette.ts';

const SURFACES: ColorName[] = ['canvas', 'card', 'well'];
const TINTS: ColorName[] = ['brandTint', 'gainTint', 'cautionTint', 'dangerTint'];
const BRAND: ColorName[] = ['brand', 'brandWell', 'brandPaper'];

const TEXT_ON_FILLS: [ColorName, ColorName[]][] = [
  ['ink', [...SURFACES, ...TINTS, 'raised']],
  ['inkMuted', [...SURFACES, ...TINTS]],
  ['brandText', [...SURFACES, ...TINTS]],
  ['gain', [...SURFACES, 'gainTint']],
  ['caution', [...SURFACES, 'cautionTint']],
  ['danger', [...SURFACES, 'dangerTint']],
  ['onDanger', ['danger']],
  ['onBrand', BRAND],
  ['onBrandMuted', BRAND],
  ['onBar', ['bar']],
  ['onBarPick', ['bar', 'barPick', 'onBrand']],
];

function channel(hex: string, index: number) {
  return parseInt(hex.slice(1 + 2 * index, 3 + 2 * index) || 'FF', 16) / 255;
}

/** WCAG's relative luminance, of a colour laid over another if it is translucent. */
function luminance(hex: string, behind = hex) {
  const alpha = channel(hex, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = alpha * channel(hex, index) + (1 - alpha) * channel(behind, index);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

describe.each(['light', 'dark'] as const)('in the %s theme', (scheme) => {
  const colors = PALETTES[scheme];

  function contrast(ink: string, fill: string) {
    const pair = [luminance(ink), luminance(fill, colors.card)];
    return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
  }

  test.each(TEXT_ON_FILLS)('%s is readable on each of its fills', (ink, fills) => {
    expect(fills.filter((fill) => contrast(colors[ink], colors[fill]) < 4.5)).toEqual([]);
  });

  test('each category is readable on its tile', () => {
    const tints = CATEGORY_KEYS.map((key) => tintOf(key, scheme));

    expect(tints.filter(({ ink, fill }) => contrast(ink, fill) < 4.5)).toEqual([]);
  });
});
