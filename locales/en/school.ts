export const school = {
  roles: { admin: 'Administrator', teacher: 'Teacher', staff: 'Support staff' },
  sections: { life: 'School life', settings: 'School settings', personal: 'Just for you' },
} as const;
