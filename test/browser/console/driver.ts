import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import type {Browser, BrowserContextOptions, Page} from 'playwright-core';
import {launchChromium} from '../../../dev/chromium';
import {LOOPBACK} from '../../../dev/ports';
import {backend, clearBackend, newestCode} from '../../support/backend';
import {empty} from '../../support/content';
import {makeStaff} from '../../support/people';

const ADDRESS = `http://${LOOPBACK}:${backend.ports.console}/`;

export const imageUrl = (name: string) => `${backend.standIns}/images/${name}`;

/** Runs the console and Chromium for a test file. The result opens a new browser window on it. */
export function runConsole() {
  let server;
  let browser: Browser;

  beforeAll(async () => {
    server = fork(
      path.join(__dirname, 'serve.ts'),
      [JSON.stringify(backend.ports)],
      {execArgv: ['--import', 'tsx']},
    );
    [browser] = await Promise.all([
      launchChromium(),
      once(server, 'message'),
      clearBackend(),
    ]);
  });
  afterAll(async () => {
    server.kill();
    await Promise.all([once(server, 'exit'), browser.close()]);
  });

  return async (options: BrowserContextOptions = {}) => {
    // Far from Japan, so that any use of the computer's own zone shows.
    const page = await browser.newPage({
      locale: 'en-US',
      timezoneId: 'America/Los_Angeles',
      ...options,
    });
    await page.goto(ADDRESS);
    return page;
  };
}

/** Runs the console with one editor signed in. Each test starts with no content. */
export function runConsoleAsEditor() {
  const openWindow = runConsole();
  let page: Page;

  beforeAll(async () => {
    page = await openWindow();
    await signInAs(page, (await makeStaff()).email);
    await page.getByRole('heading', {name: 'Flyers'}).waitFor();
  });
  beforeEach(() =>
    empty(
      'news',
      'coupons',
      'flyers',
      'stores',
      'storeDirectory',
      'pushes',
      'pushDevices',
    ),
  );

  return async (route: string) => {
    page.removeAllListeners('dialog');
    page.on('dialog', dialog =>
      dialog.type() === 'beforeunload' ? dialog.accept() : dialog.dismiss(),
    );
    await page.goto('about:blank');
    await page.goto(`${ADDRESS}#/${route}`);
    return page;
  };
}

export async function signInAs(page: Page, email: string) {
  // Making the account used a code just now, and the next must otherwise wait.
  await empty('signInCodes');
  await fill(page, {'E-mail address': email});
  await press(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
  await fill(page, {'Six-digit code': await newestCode(email)});
  await press(page, 'Sign in');
}

export function field(page: Page, label: string) {
  return page.getByLabel(label, {exact: true});
}

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(value);
  }
}

export function press(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).click();
}

export async function choose(page: Page, label: string, option: string) {
  await page.getByRole('combobox', {name: label}).click();
  await page.getByRole('option', {name: option, exact: true}).click();
}

export async function save(page: Page) {
  await press(page, 'Save');
  await page.getByText('Saved', {exact: true}).waitFor();
}

/** The whole text of the first element that holds these words, once it is shown. */
export function shownText(page: Page, words: string | RegExp) {
  return page.getByText(words).first().innerText();
}

/** The next call of this name reaches the server, but its answer never comes back. */
export function loseNextReply(page: Page, callName: string) {
  return page.route(
    `**/${callName}`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
}
