import Constants from 'expo-constants';
import { z } from 'zod';

const appConfigSchema = z.object({
  CHUKTA_FIREBASE_API_KEY: z.string().min(1),
  CHUKTA_FIREBASE_PROJECT_ID: z.string().min(1),
  CHUKTA_CONNECTOR_URL: z.string().optional(),
  CHUKTA_SENTRY_DSN: z.string().optional(),
});

/** Returns the settings that `app.config.ts` took from the build's environment. */
export function readAppConfig(): z.infer<typeof appConfigSchema> {
  const result = appConfigSchema.safeParse(Constants.expoConfig?.extra ?? {});
  if (!result.success) throw new Error(`The app was built without a setting.\n${z.prettifyError(result.error)}`);
  return result.data;
}
