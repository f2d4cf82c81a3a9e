import {BRAND_NAMES} from '../../../domain/stores';
import type {Product} from '../products';
import {burst, rays, ribbon, sparkle} from './ornaments';
import {drawPackage, drawTrio} from './packages';
import type {Palette} from './palettes';
import {
  circle,
  ems,
  faded,
  INK,
  path,
  picture,
  place,
  rect,
  RED,
  repeat,
  text,
  WHITE,
  YELLOW,
} from './svg';

const WIDTH = 1000;
const HEIGHT = 1414;
const MARGIN = 20;
const CELL = {width: 312, height: 280, gap: 12};
const STICKERS = ['特価', '', '人気', '', '', '限定', '', 'お得'];

export interface FlyerPage {
  palette: Palette;
  japanese: string;
  english: string;
  /** Seven on a front page, the first of them large. Twelve on any other. */
  products: Product[];
}

/** Ends at the origin, with the price after tax under it. */
function price({yen, taxPercent}: Product): string {
  const figure = yen.toLocaleString('en');
  const withTax = Math.floor((yen * (100 + taxPercent)) / 100);
  const size = Math.min(88, 140 / ems(figure));
  const red = {y: 0, fill: RED, outline: WHITE, anchor: 'end'} as const;
  return (
    text(figure, {...red, x: -26, size}) +
    text('円', {...red, size: 26}) +
    text(`税込 ${withTax.toLocaleString('en')}円`, {
      y: 27,
      size: 17,
      fill: INK,
      anchor: 'end',
    })
  );
}

function sticker(words: string): string {
  return (
    burst(40, RED, 14) +
    text(words, {y: 9, size: 26, fill: WHITE, maxWidth: 58})
  );
}

function cell(product: Product, palette: Palette, index: number): string {
  const stickerWords = STICKERS[index % STICKERS.length];
  return [
    rect(0, 0, CELL.width, CELL.height, WHITE, 14),
    circle(84, 170, 76, palette.pale),
    path('M120 280L150 156L312 140V266Q312 280 298 280Z', YELLOW),
    text(product.name, {
      x: 14,
      y: 35,
      size: 26,
      fill: INK,
      anchor: 'start',
      maxWidth: 290,
    }),
    text(product.size, {
      x: 298,
      y: 62,
      size: 19,
      fill: palette.deep,
      anchor: 'end',
    }),
    place({x: 74, y: 262, scale: 0.78}, drawPackage(product)),
    stickerWords && place({x: 198, y: 116, turn: -12}, sticker(stickerWords)),
    place({x: 304, y: 240}, price(product)),
  ].join('');
}

function grid(products: Product[], palette: Palette, top: number): string {
  return repeat(products.length, index =>
    place(
      {
        x: MARGIN + (index % 3) * (CELL.width + CELL.gap),
        y: top + Math.floor(index / 3) * (CELL.height + CELL.gap),
      },
      cell(products[index], palette, index),
    ),
  );
}

function bestBuy(product: Product, palette: Palette): string {
  return [
    rect(0, 0, 960, 388, WHITE, 20),
    rect(8, 8, 944, 372, YELLOW, 14),
    place({x: 250, y: 196}, burst(182, WHITE, 22)),
    place({x: 250, y: 352, scale: 1.25}, drawTrio([product])),
    place({x: 76, y: 70, scale: 1.7, turn: -14}, sticker('目玉')),
    text(product.name, {
      x: 930,
      y: 74,
      size: 50,
      fill: INK,
      anchor: 'end',
      maxWidth: 500,
    }),
    text(`${product.size} · Limit 2 each`, {
      x: 930,
      y: 114,
      size: 27,
      fill: palette.deep,
      anchor: 'end',
    }),
    place({x: 930, y: 300, scale: 2.3}, price(product)),
  ].join('');
}

function sheet(palette: Palette, ...children: string[]): string {
  const footer = {y: 1392, size: 25, fill: WHITE};
  return picture(
    WIDTH,
    HEIGHT,
    rect(0, 0, WIDTH, HEIGHT, palette.bright),
    place({x: WIDTH / 2, y: 190}, faded(0.16, rays(WHITE))),
    ...children,
    rect(0, 1352, WIDTH, 62, palette.deep),
    text(`${BRAND_NAMES.brandA.ja}・${BRAND_NAMES.brandB.ja}`, {
      ...footer,
      x: MARGIN,
      anchor: 'start',
    }),
    text('Show your card: 1 point per ¥100', {
      ...footer,
      x: WIDTH - MARGIN,
      fill: YELLOW,
      anchor: 'end',
    }),
  );
}

export function drawFrontPage(
  {palette, japanese, english, products}: FlyerPage,
  dates: string,
): string {
  const [best, ...others] = products;
  return sheet(
    palette,
    rect(MARGIN, 18, 440, 54, WHITE, 27),
    text(`${BRAND_NAMES.brandA.en} · ${BRAND_NAMES.brandB.en}`, {
      x: 240,
      y: 54,
      size: 25,
      fill: palette.deep,
    }),
    rect(580, 18, 400, 54, YELLOW, 27),
    text(dates, {x: 780, y: 56, size: 32, fill: INK, maxWidth: 370}),
    text(japanese, {
      x: 508,
      y: 246,
      size: 156,
      fill: palette.deep,
      outline: palette.deep,
      maxWidth: 860,
    }),
    text(japanese, {
      x: 500,
      y: 236,
      size: 156,
      fill: YELLOW,
      outline: palette.deep,
      maxWidth: 860,
    }),
    sparkle(50, 130, 1.5, WHITE),
    sparkle(950, 280, 1.7, WHITE),
    sparkle(96, 312, 1.1, YELLOW),
    place({x: 500, y: 316}, ribbon(english, 660, WHITE, palette.deep)),
    place({x: MARGIN, y: 368}, bestBuy(best, palette)),
    grid(others, palette, 768),
  );
}

export function drawInnerPage(
  {palette, japanese, english, products}: FlyerPage,
  dates: string,
): string {
  return sheet(
    palette,
    text(japanese, {
      x: 30,
      y: 126,
      size: 96,
      fill: WHITE,
      outline: palette.deep,
      anchor: 'start',
      maxWidth: 520,
    }),
    rect(580, 30, 400, 54, YELLOW, 27),
    text(dates, {x: 780, y: 68, size: 32, fill: INK, maxWidth: 370}),
    place({x: 780, y: 132}, ribbon(english, 400, palette.deep)),
    grid(products, palette, 184),
  );
}
