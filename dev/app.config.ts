import path from 'node:path';
import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

/** The dev entry runs in Expo Go or a browser, so it takes no native setting from the root. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: rootConfig } = getConfig(path.dirname(projectRoot), { skipPlugins: true });
  return {
    name: rootConfig.name,
    slug: `${rootConfig.slug}-dev`,
    version: rootConfig.version,
    orientation: rootConfig.orientation,
    userInterfaceStyle: rootConfig.userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
  };
}
