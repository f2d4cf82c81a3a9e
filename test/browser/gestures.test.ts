import {backend} from '../support/backend';
import {addFlyer, addStore} from '../support/content';
import {PREVIEW_START_LIMIT, startPreview} from '../support/preview';

// These need real layout, which Jest's renderer does not have.

let page, visitor, stop;
beforeAll(async () => {
  ({page, visitor, stop} = await startPreview());
}, PREVIEW_START_LIMIT);
beforeEach(() => page.reload());
afterAll(() => stop());

/** Moves fingers over the screen. `pointsAt` gives their places as its argument goes from 0 to 1. */
async function touch(pointsAt: (progress: number) => {x: number; y: number}[]) {
  const devTools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
  await send('touchStart', pointsAt(0));
  for (let step = 1; step <= 20; step++) {
    await send('touchMove', pointsAt(step / 20));
  }
  await send('touchEnd', []);
}

const swipeLeftAt = (y: number) =>
  touch(progress => [{x: 230 - 220 * progress, y}]);

/** A flick or a double tap counts only when it is quick, which on a busy computer it may not be. */
async function repeatUntil(
  result,
  gesture: () => Promise<void>,
  triesLeft = 10,
) {
  await gesture();
  await result
    .waitFor({timeout: 4000})
    .catch(error =>
      triesLeft > 1
        ? repeatUntil(result, gesture, triesLeft - 1)
        : Promise.reject(error),
    );
}

describe('in the flyer viewer', () => {
  const pageImage = (number: number) =>
    page.getByRole('img', {name: `Flyer page ${number} of 2`}).last();
  const zoomOutButton = () =>
    page.getByRole('button', {name: 'Zoom out', disabled: false});

  beforeAll(() =>
    addFlyer({
      pages: [1, 2].map(
        number => `${backend.standIns}/images/flyers/weekly-${number}.svg`,
      ),
    }),
  );
  beforeEach(async () => {
    await visitor.openFromMenu('Flyers');
    await visitor.tap('Weekly specials');
    await pageImage(1).hover();
  });

  test('a swipe turns the page', async () => {
    await repeatUntil(page.getByText('2 / 2'), () => swipeLeftAt(280));
    expect(await visitor.button('Next page').isDisabled()).toBe(true);
  });

  test.each([
    ['a double tap', () => pageImage(1).dblclick({delay: 20})],
    [
      'a pinch',
      () =>
        touch(progress => [
          {x: 140 - 90 * progress, y: 280},
          {x: 180 + 90 * progress, y: 280},
        ]),
    ],
    ['the button', () => visitor.tap('Zoom in')],
  ])('%s zooms in', async (_, zoom) => {
    await repeatUntil(zoomOutButton(), zoom);
    expect((await pageImage(1).boundingBox()).width).toBeGreaterThan(320);
  });

  test('a swipe on a zoomed page does not turn it', async () => {
    await visitor.tap('Zoom in');
    await zoomOutButton().waitFor();
    await swipeLeftAt(280);
    await pageImage(1).hover({trial: true});
    expect(await page.getByText('1 / 2').isVisible()).toBe(true);
  });
});

test('swiping one of my stores uncovers the action that removes it', async () => {
  const store = await addStore();
  await visitor.openTab('Stores');
  await visitor.tap(`Add ${store.name} to my stores`);
  await visitor.openFromMenu('My Stores');
  const row = page.getByRole('button', {name: store.address});
  // Waits for the drawer to get out of the way.
  await row.hover();
  const {y, height} = await row.boundingBox();

  await swipeLeftAt(y + height / 2);
  await page.getByText('Remove', {exact: true}).click();

  expect(await visitor.button('Find a store').isEnabled()).toBe(true);
});
