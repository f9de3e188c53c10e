import { type ColorName, DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { getSubjectTone } from '@/lib/subjectTone';

const MINIMUM_CONTRAST = 4.5;

function getLinearChannel(color: string, offset: number) {
  const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string) {
  return (
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5)
  );
}

function findLowContrastPairs(pairs: string[][]) {
  return pairs.filter((pair) => {
    const luminances = pair.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MINIMUM_CONTRAST;
  });
}

describe.each([LIGHT_THEME, DARK_THEME])('$scheme theme', ({ colors, tones, gradient }) => {
  const textColors: ColorName[] = [
    'heading',
    'body',
    'caption',
    'primary',
    'success',
    'warning',
    'error',
  ];
  const surfaces = [colors.page, colors.card, ...Object.values(tones).map((tone) => tone.fill)];

  test.each(textColors)('%s text meets AA contrast on every surface', (name) => {
    expect(findLowContrastPairs(surfaces.map((surface) => [colors[name], surface]))).toEqual([]);
  });

  test('every accent meets AA contrast on its fill', () => {
    expect(
      findLowContrastPairs(Object.values(tones).map(({ accent, fill }) => [accent, fill])),
    ).toEqual([]);
  });

  test('header text meets AA contrast on every gradient stop', () => {
    expect(findLowContrastPairs(gradient.map((stop) => [colors.onPrimaryMuted, stop]))).toEqual([]);
  });
});

describe('getSubjectTone', () => {
  test('gives the common subjects distinct tones', () => {
    const subjects = ['Reading', 'Math', 'Science', 'Art', 'Music', 'PE', 'Speech', 'Social'];
    expect(new Set(subjects.map(getSubjectTone)).size).toBe(subjects.length);
  });

  test('ignores case and whitespace', () => {
    expect(getSubjectTone('  life  SKILLS ')).toBe(getSubjectTone('Life skills'));
  });
});
