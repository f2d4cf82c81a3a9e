import {MINUTE, SECOND} from './time';

export const CODE_LIFETIME = 10 * MINUTE;
export const MAX_CODE_FAILURES = 5;
export const RESEND_COOL_DOWN = 30 * SECOND;
