import fc from 'fast-check';

import { splitLinks } from '@/lib/text/links';
import { assertProperty } from '@/test/support/properties';

function listUrls(text: string) {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

test.each([
  ['See https://example.org/a.', 'https://example.org/a'],
  ['(http://example.org/a?b=1&c=2)', 'http://example.org/a?b=1&c=2'],
  ['https://example.org/wiki/Bell_(school)\nNext line', 'https://example.org/wiki/Bell_(school)'],
  ['Https://example.org/Form', 'https://example.org/Form'],
])('finds the URL in %j', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'javascript:alert(1)',
  'ftp://example.org',
  '//example.org',
  'dana@example.org',
  'https://',
])('leaves %j as plain text', (text) => {
  expect(listUrls(text)).toEqual([]);
});

test('the segments concatenate to the input', () => {
  const fragment = fc.oneof(fc.string(), fc.webUrl(), fc.constantFrom('\n', ' ', '🔔'));
  assertProperty(
    fc.property(fc.array(fragment), (fragments) => {
      const input = fragments.join('');
      expect(
        splitLinks(input)
          .map(({ text }) => text)
          .join(''),
      ).toBe(input);
    }),
  );
});
