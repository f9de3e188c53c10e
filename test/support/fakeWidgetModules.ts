// Stand-ins for the native modules only: the JavaScript of both widget libraries runs unchanged.

/** UserDefaults values by `<App Group>/<key>`. */
export const appGroupDefaults = new Map<string, string>();

export const fakeExtensionStorageModule = {
  setString: (key, value, appGroup) => appGroupDefaults.set(`${appGroup}/${key}`, value),
  remove: (key, appGroup) => appGroupDefaults.delete(`${appGroup}/${key}`),
  reloadWidget: jest.fn(),
};

export const fakeAndroidWidgetModule = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 340, height: 180 }],
  drawWidgetById: jest.fn(),
};

export function listTreeTexts({ props, children = [] }): string[] {
  return props.text ? [props.text] : children.flatMap(listTreeTexts);
}

/** The light and dark trees that the Android widget `widgetName` last drew. */
export function getDrawnTrees(widgetName: string) {
  const { calls } = fakeAndroidWidgetModule.drawWidgetById.mock;
  return calls.findLast(([, name]) => name === widgetName)[0];
}
