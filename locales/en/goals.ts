export const goals = {
  defaultLevels: {
    0: 'Not yet',
    1: 'Physical help',
    2: 'Model or gesture',
    3: 'Verbal cue',
    4: 'Independent',
  },
} as const;
