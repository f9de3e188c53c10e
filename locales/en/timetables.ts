export const timetables = {} as const;
