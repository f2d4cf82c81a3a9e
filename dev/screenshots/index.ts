import path from 'node:path';
import type {Browser, Page} from 'playwright-core';
import {startBackend, type Backend} from '../backend';
import {clientOf} from '../backend/client';
import {launchChromium} from '../chromium';
import {startMetro} from '../metro';
import {seedSampleData, TEST_LOGINS} from '../sampleData';
import {memberTour} from './memberTour';
import {newcomerTour, passOnboarding} from './newcomerTour';
import {openPreview, type Look} from './openPreview';
import {Visitor} from './Visitor';

const FOLDER = path.join(__dirname, '../../build/screenshots');

const LOOKS: Look[] = ([390, 320] as const).flatMap(width =>
  (['light', 'dark'] as const).flatMap(theme =>
    (['en', 'ja'] as const).map(language => ({width, theme, language})),
  ),
);

const nameOf = ({width, theme, language}: Look): string =>
  `${width}-${theme}-${language}`;

async function takePictures(
  browser: Browser,
  backend: Backend,
  looks: Look[],
): Promise<void> {
  const visit = (page: Page, look: Look): Visitor =>
    new Visitor(
      page,
      clientOf(backend),
      path.join(FOLDER, nameOf(look)),
      look.language,
    );

  // The sample member signs in once, since an address gets only a few codes an hour.
  const first = visit(
    await openPreview(browser, backend.ports, looks[0]),
    looks[0],
  );
  await passOnboarding(first);
  await first.signIn(TEST_LOGINS.member);
  const signedIn = await first.page.context().storageState();
  await first.page.close();

  for (const look of looks) {
    for (const [tour, saved] of [
      [newcomerTour],
      [memberTour, signedIn],
    ] as const) {
      const page = await openPreview(browser, backend.ports, look, saved);
      await tour(visit(page, look));
      await page.close();
    }
    console.log(`Saved ${path.join(FOLDER, nameOf(look))}`);
  }
}

async function main(names: string[]): Promise<void> {
  const looks = LOOKS.filter(
    look => names.length === 0 || names.includes(nameOf(look)),
  );
  if (looks.length < names.length) {
    throw new Error(`Choose from: ${LOOKS.map(nameOf).join(', ')}`);
  }
  const browser = await launchChromium();
  const backend = await startBackend({name: 'screenshots'});
  const metro = await startMetro(backend.ports);
  try {
    await seedSampleData(backend);
    await takePictures(browser, backend, looks);
  } finally {
    await Promise.all([browser.close(), metro.stop(), backend.stop()]);
  }
}

main(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exit(1);
});
