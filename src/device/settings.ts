import * as v from 'valibot';

const text = v.pipe(v.string(), v.trim(), v.nonEmpty());
const link = v.pipe(text, v.url());
const webPage = v.pipe(link, v.startsWith('https://'));

/** .env.example explains each one. */
const settingsSchema = v.object({
  FIREBASE_PROJECT_ID: text,
  FIREBASE_API_KEY: text,
  MEDICATION_APP_URL: link,
  MEDICATION_APP_STORE_URL: link,
  MEDICATION_PLAY_STORE_URL: link,
  TERMS_URL: webPage,
  PRIVACY_URL: webPage,
});

/** Throws one error that names every setting to mend. */
export function parseSettings(
  values: Record<string, string | undefined>,
): v.InferOutput<typeof settingsSchema> {
  const result = v.safeParse(settingsSchema, values, {abortPipeEarly: true});
  if (!result.success) {
    const names = result.issues.map(issue => v.getDotPath(issue)).join(', ');
    throw new Error(
      `Missing or invalid settings: ${names}. Set them in .env, as .env.example shows.`,
    );
  }
  return result.output;
}
