export const printing = {
  printedOn: 'Printed %{date}',
  sharePdf: 'Share PDF',
  printFailed: 'We couldn’t start printing. Check your printer or connection and try again.',
  shareFailed: 'We couldn’t share the PDF. Try again.',
} as const;
