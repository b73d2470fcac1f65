import type { ConfigContext } from 'expo/config';
import { z } from 'zod';

const apiUrlSchema = z.url({ protocol: /^https$/ });

/**
 * The release configuration is app.json. Metro inlines EXPO_PUBLIC_API_URL into the bundle, so a
 * build stops here instead of producing an app that cannot reach its server.
 */
export default function getReleaseConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrlSchema.safeParse(apiUrl).success) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the HTTPS address of the API, such as https://api.example.com; received ${JSON.stringify(apiUrl)}`,
    );
  }
  return config;
}
