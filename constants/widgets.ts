/** In density-independent pixels. Shared by the Android widgets and the in-app preview. */
export const WIDGET_METRICS = {
  padding: 12,
  gap: 4,
  headerHeight: 20,
  rowHeight: 36,
  rowPadding: 5,
  cellRadius: 8,
  timeWidth: 36,
  accentWidth: 3,
  accentHeight: 24,
  periodLabelWidth: 18,
  fontSize: 12,
  titleFontSize: 14,
} as const;
