export const semesters = {} as const;
