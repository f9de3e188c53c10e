import { createNameRedactor } from '@/lib/text/nameRedaction';

const NAMES = [
  'Mina Kang',
  'Núñez, José',
  'Liam O’Connor',
  '김하늘',
  'Seo-yeon P.',
  '<b>Al</b> & "Bo"',
];
const redactNames = createNameRedactor(NAMES.map((name) => ({ name })));

test.each([
  ['Speech with Mina', 'Speech with …'],
  ['MINA KANG reading', '… reading'],
  ["Mina's speech", '… speech'],
  ['Mina’s speech', '… speech'],
  ['OT (jose nunez)', 'OT (…)'],
  ['OT Jose\u0301', 'OT …'],
  ["O'Connor 1:1", '… 1:1'],
  ['Math/Liam+Bo', 'Math/…+…'],
  ['Mina-speech', '…-speech'],
  ['Room MinaKang', 'Room …'],
  ['Mina2', '…2'],
  ['Seoyeon OT', '… OT'],
  ['김하늘 언어치료', '… 언어치료'],
  ['하늘이랑 수학', '…이랑 수학'],
])('redacts %s', (text, expectedText) => {
  expect(redactNames(text)).toBe(expectedText);
});

test.each(['Algebra', 'Illumination', 'Book club', 'P.E.', 'Room B', '수학', '🎨', ''])(
  'leaves "%s" unchanged',
  (text) => {
    expect(redactNames(text)).toBe(text);
  },
);

test('returns an empty string for a text that consists only of names', () => {
  expect(redactNames('Mina & Liam')).toBe('');
});
