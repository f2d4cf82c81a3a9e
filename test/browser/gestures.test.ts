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

async function swipeLeftAt(y: number) {
  await page.mouse.move(230, y);
  await page.mouse.down();
  await page.mouse.move(10, y, {steps: 20});
  await page.mouse.up();
}

describe('in the flyer viewer', () => {
  const pageImage = (number: number) =>
    page.getByRole('img', {name: `Flyer page ${number} of 2`}).last();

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
    await swipeLeftAt(280);
    await page.getByText('2 / 2').waitFor();
    expect((await pageImage(2).boundingBox()).x).toBeCloseTo(0, 0);
  });

  test('a double tap zooms in', async () => {
    await pageImage(1).dblclick({delay: 20});
    await page
      .getByRole('button', {name: 'Zoom out', disabled: false})
      .waitFor();
    expect((await pageImage(1).boundingBox()).width).toBeGreaterThan(320);
  });

  test('a swipe on a zoomed page does not turn it', async () => {
    await visitor.tap('Zoom in');
    await page
      .getByRole('button', {name: 'Zoom out', disabled: false})
      .waitFor();
    await swipeLeftAt(280);
    expect((await pageImage(2).boundingBox()).x).toBeGreaterThanOrEqual(320);
  });
});

test('swiping one of my stores uncovers the action that removes it', async () => {
  const store = await addStore();
  await visitor.openTab('Stores');
  await visitor.tap(`Add ${store.name} to my stores`);
  await visitor.openFromMenu('My Stores');
  const row = await page
    .getByRole('button', {name: store.address})
    .boundingBox();

  await swipeLeftAt(row.y + row.height / 2);
  await page.getByText('Remove', {exact: true}).click();

  expect(await visitor.button('Find a store').isEnabled()).toBe(true);
});
