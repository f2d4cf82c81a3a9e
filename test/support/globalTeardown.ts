import {rename, rm} from 'node:fs/promises';
import path from 'node:path';

/** Stops the backend, and keeps only its log, as build/local/test.log. */
export default async function globalTeardown() {
  const {stop, logFile} = globalThis.nazunaBackend;
  await stop();
  const runFolder = path.dirname(logFile);
  await rename(logFile, path.join(runFolder, '../test.log'));
  await rm(runFolder, {recursive: true});
}
