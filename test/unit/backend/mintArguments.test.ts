import { parseMintArguments } from '@/backend/src/scripts/mintArguments';

const NOW = Date.UTC(2026, 8, 1);
const OPTIONS = { project: 'demo-app', school: ' Cedar Hill ', seats: '25', ends: '2027-06-30' };

function parseOptions(overrides) {
  const args = Object.entries({ ...OPTIONS, ...overrides }).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return parseMintArguments(args, NOW);
}

test('the subscription includes its end date', () => {
  expect(parseOptions({})).toEqual({
    projectId: 'demo-app',
    terms: { schoolName: 'Cedar Hill', seatLimit: 25, endsAt: Date.UTC(2027, 6, 1) - 1 },
  });
});

test.each([
  ['school', ' '],
  ['seats', '0'],
  ['seats', '2.5'],
  ['seats', 'many'],
  ['ends', '06/30/2027'],
  ['ends', '2027-02-30'],
  ['ends', '2026-08-31'],
])('--%s=%s throws an error that names the option', (name, value) => {
  expect(() => parseOptions({ [name]: value })).toThrow(`--${name} must`);
});

test('one error names every missing option', () => {
  expect(() => parseMintArguments([], NOW)).toThrow(/--project.*--school.*--seats.*--ends/s);
});
