import { LIMITS } from '@/constants/limits';
import { getChunkCount } from '@/lib/attachments/chunks';
import { formatFileSize, getPhotoResize, sanitizeFileName } from '@/lib/attachments/fileDetails';

test.each([
  [0, 0],
  [700_000, 1],
  [700_001, 2],
  [LIMITS.attachmentBytes, 15],
])('%i bytes are %i chunks', (byteCount, expected) => {
  expect(getChunkCount(byteCount)).toBe(expected);
});

test.each([
  [1, '1 KB'],
  [1_572_864, '1.5 MB'],
  [LIMITS.attachmentBytes, '10 MB'],
])('%i bytes are formatted as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

test.each([
  ['김하늘 IEP.pdf', '김하늘 IEP.pdf'],
  ['../Notes 10/14.docx', '_Notes 10_14.docx'],
  ['..', 'Attachment'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(60)}.pdf`],
])('sanitizeFileName returns one valid path segment (case %#)', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test.each([
  [4_000, 3_000, { width: 1_600 }],
  [3_000, 4_000, { height: 1_600 }],
  [1_600, 900, null],
])('a %i × %i photo is resized to %j', (width, height, expected) => {
  expect(getPhotoResize({ width, height })).toEqual(expected);
});
