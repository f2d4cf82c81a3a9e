import * as logger from 'firebase-functions/logger';

/**
 * Logs what kind of error happened and where, but never its message: Firestore
 * quotes document paths there, and mail servers quote addresses.
 */
export function logFault(during: string, error: unknown): void {
  logger.write({
    severity: 'ERROR',
    message: `${during} failed`,
    fault: outline(error),
  });
}

function outline(error: unknown): object {
  if (!(error instanceof Error)) {
    return {kind: typeof error};
  }
  return {
    kind: error.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause ? outline(error.cause) : undefined,
  };
}
