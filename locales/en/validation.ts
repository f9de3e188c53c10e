export const validation = {
  required: 'Fill this in to continue.',
  tooLong: 'Shorten this to %{limit} characters or fewer.',
  emailRequired: 'Enter an e-mail address.',
  email: 'Enter an e-mail address like name@school.org.',
  date: 'Choose a date.',
  year: 'Enter the year in full, like 2027.',
  time: 'Choose a time.',
  integerRange: 'Enter a whole number from %{min} to %{max}.',
} as const;
