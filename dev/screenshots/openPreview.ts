import type {Browser, BrowserContextOptions, Page} from 'playwright-core';
import {MINUTE} from '../../domain/time';
import type {Language} from '../../src/locales';
import type {Ports} from '../ports';

const HEIGHTS = {320: 568, 390: 844};

// The first load waits for Metro to build the whole app.
const LOAD_LIMIT = 10 * MINUTE;

export interface Look {
  width: keyof typeof HEIGHTS;
  theme: 'light' | 'dark';
  language: Language;
}

export async function openPreview(
  browser: Browser,
  ports: Ports,
  {width, theme, language}: Look,
  storageState?: BrowserContextOptions['storageState'],
): Promise<Page> {
  const page = await browser.newPage({
    viewport: {width, height: HEIGHTS[width]},
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme: theme,
    locale: language,
    storageState,
  });
  const query = new URLSearchParams({ports: JSON.stringify(ports)});
  await page.goto(`http://localhost:${ports.metro}/phone?${query}`, {
    timeout: LOAD_LIMIT,
  });
  return page;
}
