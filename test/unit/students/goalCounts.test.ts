import { countActiveGoals } from '@/lib/students/goalCounts';

test.each([
  ['onTrack', null, 'onTrack'],
  ['onTrack', 'readyToAchieve', 'readyToAchieve'],
  ['onTrack', 'unscored', 'needsAttention'],
  ['behindAim', null, 'needsAttention'],
  [null, null, 'notScored'],
])('a goal with pace %s and attention %s counts as %s', (pace, attention, expectedGroup) => {
  expect(countActiveGoals([{ goal: { status: 'active' }, pace, attention }])).toEqual({
    [expectedGroup]: 1,
  });
});

test('an achieved goal is not counted', () => {
  expect(
    countActiveGoals([{ goal: { status: 'achieved' }, pace: 'onTrack', attention: null }]),
  ).toEqual({});
});
