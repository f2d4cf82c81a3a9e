import {randomUUID} from 'node:crypto';
import {copyFile, mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import firebaseJson from '../../firebase.json';
import {LOOPBACK, type Ports} from '../ports';
import {STAND_IN_SECRET} from '../standIns/secrets';
import type {Addresses} from './addresses';

const ROOT = path.join(__dirname, '../..');

type Settings = Record<string, string>;

// The emulator prompts for any setting that is missing here, and asks the cloud for any secret.
function settings({standIns}: Addresses): Settings {
  return {
    MAIL_FROM: 'Nazuna <no-reply@nazuna.example>',
    POINT_SERVICE_URL: `${standIns}/point-service`,
    PUSH_GATEWAY_URL: standIns,
  };
}

function secrets({ports}: Addresses): Settings {
  return {
    CODE_HASH_KEY: randomUUID(),
    SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
    POINT_SERVICE_SECRET: STAND_IN_SECRET,
    PUSH_GATEWAY_TOKEN: STAND_IN_SECRET,
  };
}

function envFile(values: Settings): string {
  return Object.entries(values)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');
}

function emulatorConfig(ports: Ports): object {
  const on = (port: number): object => ({host: LOOPBACK, port});
  return {
    firestore: {rules: path.join(ROOT, firebaseJson.firestore.rules)},
    functions: {source: 'functions', runtime: firebaseJson.functions.runtime},
    emulators: {
      auth: on(ports.auth),
      firestore: {
        ...on(ports.firestore),
        websocketPort: ports.firestoreWebsocket,
      },
      functions: on(ports.functions),
      hub: on(ports.hub),
      logging: on(ports.logging),
      eventarc: on(ports.eventarc),
      tasks: on(ports.tasks),
      ui: {enabled: false},
    },
  };
}

/** Lays out a Firebase project folder for one run, so that runs share no file. */
export async function makeRunFolder(
  name: string,
  addresses: Addresses,
): Promise<string> {
  const folder = path.join(ROOT, 'build/local', name);
  const write = (file: string, text: string): Promise<void> =>
    writeFile(path.join(folder, file), text);

  await rm(folder, {recursive: true, force: true});
  await mkdir(path.join(folder, 'functions'), {recursive: true});
  await Promise.all([
    write('firebase.json', JSON.stringify(emulatorConfig(addresses.ports))),
    write('functions/.env.local', envFile(settings(addresses))),
    write('functions/.secret.local', envFile(secrets(addresses))),
    copyFile(
      path.join(ROOT, 'functions/package.json'),
      path.join(folder, 'functions/package.json'),
    ),
  ]);
  return folder;
}
