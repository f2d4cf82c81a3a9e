import {startBackend} from '../../dev/backend';

export default async function globalSetup() {
  const backend = await startBackend({name: `test-${process.pid}`});
  // Test files get the addresses from the environment; only the teardown sees this global.
  Object.assign(process.env, {NAZUNA_BACKEND: JSON.stringify(backend)});
  globalThis.nazunaBackend = backend;
}
