import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.json' with { type: 'json' };

/** The release configuration with its asset paths made relative to this directory. */
const baseConfig: ExpoConfig = JSON.parse(
  JSON.stringify(releaseConfig.expo).replaceAll('"./assets/', '"../assets/'),
);

/** The development build installs beside the release app and also runs in a browser. */
const config: ExpoConfig = {
  ...baseConfig,
  name: 'Sunpace Dev',
  slug: 'sunpace-dev',
  scheme: 'sunpace-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...baseConfig.ios, bundleIdentifier: `${baseConfig.ios?.bundleIdentifier}.dev` },
  android: { ...baseConfig.android, package: `${baseConfig.android?.package}.dev` },
  web: { output: 'single', favicon: baseConfig.icon },
};

export default config;
