import {scanGrayBuffer} from '@undecaf/zbar-wasm';
import {PNG} from 'pngjs';
import {documentsOf} from '../support/admin';
import {PREVIEW_START_LIMIT, startPreview} from '../support/preview';

// Start, eight pairs of digits and a check symbol of 11 modules each, and a stop of 13.
const MODULES = 123;

let page, member, stop;
beforeAll(async () => {
  ({page, member, stop} = await startPreview());
}, PREVIEW_START_LIMIT);
afterAll(() => stop());

async function pictureOf(target, theme: string) {
  await page.emulateMedia({colorScheme: theme});
  const {width, height, data} = PNG.sync.read(await target.screenshot());
  const greys = Uint8ClampedArray.from(
    {length: width * height},
    (_, pixel) => data[pixel * 4 + 1],
  );
  return {width, height, greys};
}

async function lineThroughBars(theme: string) {
  const {width, height, greys} = await pictureOf(
    page.getByRole('img', {name: 'Barcode'}),
    theme,
  );
  const start = Math.floor(height / 3) * width;
  return [...greys.slice(start, start + width)];
}

describe.each(['light', 'dark'])('at 320 wide in the %s theme', theme => {
  test('an independent reader decodes the card number from the screen', async () => {
    const {width, height, greys} = await pictureOf(page, theme);
    const symbols = await scanGrayBuffer(greys.buffer, width, height);
    expect(symbols.map(symbol => [symbol.typeName, symbol.decode()])).toEqual([
      ['ZBAR_CODE128', member.card.cardNumber],
    ]);
  });

  test('the bars are pure black on pure white, with no blurred edge', async () => {
    expect(new Set(await lineThroughBars(theme))).toEqual(new Set([0, 255]));
  });

  test('ten modules are blank on each side', async () => {
    const line = await lineThroughBars(theme);
    const [first, last] = [line.indexOf(0), line.lastIndexOf(0)];
    const moduleWidth = (last + 1 - first) / MODULES;
    expect(Math.min(first, line.length - 1 - last)).toBeGreaterThanOrEqual(
      10 * moduleWidth,
    );
  });
});

test('in another time zone, the last update is still in Japan time', async () => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', {
    timezoneId: 'Pacific/Honolulu',
  });
  await page.reload();
  await page.getByLabel('Card tab').click();
  await page.getByText('Update', {exact: true}).waitFor();

  const [{syncedAt}] = await documentsOf('cards', member.uid);
  const inTokyo = syncedAt.toDate().toLocaleString('en-GB', {
    timeZone: 'Asia/Tokyo',
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  expect(await page.getByText('Last updated').textContent()).toBe(
    `Last updated ${inTokyo.replace(',', '')}`,
  );
});

test('at 200% text, each group of four digits is whole and on the screen', async () => {
  const groups = await page.getByText(/^\d{4}( \d{4}){3}$/).evaluate(number => {
    number.style.zoom = '2';
    return [0, 5, 10, 15].map(start => {
      const group = number.ownerDocument.createRange();
      group.setStart(number.firstChild, start);
      group.setEnd(number.firstChild, start + 4);
      const {left, right} = group.getBoundingClientRect();
      return {
        lines: group.getClientRects().length,
        visible: left >= 16 && right <= 304,
      };
    });
  });
  expect(groups).toEqual(Array(4).fill({lines: 1, visible: true}));
});
