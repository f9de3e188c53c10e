export const lessons = {
  badge: {
    addPlan: 'Add plan',
    unplanned: 'No plan',
    planned: 'Planned',
    taught: 'Taught',
    scored: 'Scored',
    partlyScored: '%{scoredCount} of %{goalCount}',
    goalCount: { one: '1 goal', other: '%{count} goals' },
  },
} as const;
