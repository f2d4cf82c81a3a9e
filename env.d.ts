// react-native-dotenv fills these in as it compiles, from the environment or .env.
declare module '@env' {
  export const FIREBASE_PROJECT_ID: string | undefined;
  export const FIREBASE_API_KEY: string | undefined;
  export const MEDICATION_APP_URL: string | undefined;
  export const MEDICATION_APP_STORE_URL: string | undefined;
  export const MEDICATION_PLAY_STORE_URL: string | undefined;
  export const TERMS_URL: string | undefined;
  export const PRIVACY_URL: string | undefined;

  /** Read by the dev entry alone. */
  export const DEV_HOST: string | undefined;
}
