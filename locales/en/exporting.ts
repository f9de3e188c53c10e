export const exporting = {
  title: 'Export',
  preview: 'Preview of the exported page',
  partialPreview: 'The preview shows the first %{rowCount} rows. The export has them all.',
  saveImage: 'Save image',
  saved: 'Saved to your photos',
  downloaded: 'Image downloaded',
  denied: 'Stepbell isn’t allowed to add to your photos. You can share the image instead.',
  openSettings: 'Settings',
  failed: 'We couldn’t export the image. Try again, or print instead.',
  otherBells: '%{weekdays}: %{times}',
  legend: {
    inclusive: 'Inclusive class',
    special: 'Special class',
    shaded: 'Pulled out',
    faint: 'Doesn’t attend',
    clash: 'Clash',
  },
} as const;
