const tsx = require('tsx/cjs/api');

const { DARK_THEME, LIGHT_THEME, SUBJECT_TONES } = tsx.require(
  '../../constants/theme.ts',
  module.filename,
);

const COLOR_NAMES = ['primary', 'primaryFill', 'onPrimary', 'card', 'heading', 'body', 'caption'];
const TONE_NAMES = ['neutral', ...SUBJECT_TONES];

function createDynamicColor(selectColor) {
  return { light: selectColor(LIGHT_THEME), dark: selectColor(DARK_THEME) };
}

/** The app's theme as the named colors that Theme.swift reads from the asset catalog. */
function createAssetColors() {
  const assetColors = {
    $accent: createDynamicColor(({ colors }) => colors.primary),
    $widgetBackground: createDynamicColor(({ colors }) => colors.card),
  };
  for (const name of COLOR_NAMES) {
    assetColors[`theme-${name}`] = createDynamicColor(({ colors }) => colors[name]);
  }
  for (const name of TONE_NAMES) {
    assetColors[`fill-${name}`] = createDynamicColor(({ tones }) => tones[name].fill);
    assetColors[`accent-${name}`] = createDynamicColor(({ tones }) => tones[name].accent);
  }
  return assetColors;
}

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (appConfig) => ({
  type: 'widget',
  name: 'StepbellWidgets',
  displayName: appConfig.name,
  bundleIdentifier: '.widgets',
  // `containerBackground` requires iOS 17.
  deploymentTarget: '17.0',
  entitlements: {
    'com.apple.security.application-groups': [`group.${appConfig.ios.bundleIdentifier}`],
  },
  colors: createAssetColors(),
});
