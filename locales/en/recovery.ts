export const recovery = {
  damagedSummary: 'A change that couldn’t be read',
  draftSummary: 'An unfinished draft',
  newRole: 'Your role is now %{roleName}.',
} as const;
