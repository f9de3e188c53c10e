import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';
import path from 'node:path';

/** The root config without its plugins, which only native builds from the root need. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: rootConfig } = getConfig(path.dirname(projectRoot), {
    skipPlugins: true,
    isPublicConfig: true,
  });
  return {
    ...rootConfig,
    plugins: [],
    icon: '../assets/images/icon.png',
    android: { package: rootConfig.android?.package },
    web: { ...rootConfig.web, favicon: '../assets/images/favicon.png' },
  };
}
