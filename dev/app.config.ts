import type { ExpoConfig } from 'expo/config';
import { join } from 'node:path';
import app from '../app.json';

const { name, slug, scheme, version, backgroundColor, experiments } = app.expo;

export default {
  name,
  slug,
  scheme,
  version,
  backgroundColor,
  experiments,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single', favicon: join(__dirname, '../assets/images/favicon.png') },
} satisfies ExpoConfig;
