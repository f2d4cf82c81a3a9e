import {defineSecret, defineString} from 'firebase-functions/params';

// A function can read a secret only if its `secrets` option lists it.

export const CODE_HASH_KEY = defineSecret('CODE_HASH_KEY');

/** A secret, because it holds the mail account's password. */
export const SMTP_URL = defineSecret('SMTP_URL');
export const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'The sender of sign-in mails: Nazuna <no-reply@example.jp>',
});

export const POINT_SERVICE_URL = defineString('POINT_SERVICE_URL', {
  description: "The https address of the chain's point service",
});
export const POINT_SERVICE_SECRET = defineSecret('POINT_SERVICE_SECRET');
