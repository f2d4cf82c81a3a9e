import {bunting, burst, EMBLEMS, rays, ribbon, sparkle} from './ornaments';
import {drawPackage, drawTrio, type Packaging} from './packages';
import type {Palette} from './palettes';
import {
  circle,
  faded,
  picture,
  place,
  rect,
  RED,
  repeat,
  text,
  WHITE,
  YELLOW,
} from './svg';

const WIDTH = 1280;
const HEIGHT = 720;

export interface Banner {
  palette: Palette;
  products: Packaging[];
  /** A Japanese catchphrase, the large words, and the small ones under them. */
  words: [string, string, string];
}

export function drawCoupon({
  palette,
  products,
  words: [catchphrase, large, small],
}: Banner): string {
  return picture(
    WIDTH,
    HEIGHT,
    rect(0, 0, WIDTH, HEIGHT, palette.bright),
    place({x: 890, y: 400}, faded(0.14, rays(WHITE))),
    faded(0.3, circle(890, 400, 410, WHITE)),
    circle(890, 400, 372, palette.pale),
    place({x: 890, y: 610, scale: 1.9}, drawTrio(products)),
    sparkle(1170, 120, 2.2, YELLOW),
    sparkle(1228, 196, 1.1, WHITE),
    sparkle(610, 90, 1.4, WHITE),
    sparkle(60, 650, 1.5, WHITE),
    place(
      {x: 285, y: 410, turn: -6},
      place({x: 8, y: 12}, burst(240, palette.deep)),
      burst(240, YELLOW),
      text(large, {y: 30, size: 170, fill: RED, outline: WHITE, maxWidth: 360}),
      text(small, {y: 116, size: 74, fill: RED, maxWidth: 270}),
      place({y: -256, scale: 1.15}, ribbon(catchphrase, 400, palette.deep)),
    ),
  );
}

export function drawNews({
  palette,
  products,
  words: [catchphrase, large, small],
}: Banner): string {
  const emblem = EMBLEMS[products[0].emblem](palette.bright);
  const gap = 1120 / products.length;
  return picture(
    WIDTH,
    HEIGHT,
    rect(0, 0, WIDTH, HEIGHT, palette.pale),
    faded(
      0.16,
      repeat(40, index =>
        place(
          {
            x: (index * 170) % 1445,
            y: 70 + Math.floor(index / 8.5) * 130,
            scale: 1.3,
            turn: index * 47,
          },
          emblem,
        ),
      ),
    ),
    bunting(WIDTH, [palette.bright, YELLOW, WHITE, palette.deep]),
    place({x: WIDTH / 2, y: 146}, ribbon(catchphrase, 480, palette.bright)),
    text(large, {
      x: WIDTH / 2,
      y: 298,
      size: 116,
      fill: palette.deep,
      outline: WHITE,
      maxWidth: 1140,
    }),
    rect(0, 612, WIDTH, 26, WHITE),
    repeat(products.length, index =>
      place(
        {x: 80 + gap * (index + 0.5), y: 624, scale: 1.16},
        drawPackage(products[index]),
      ),
    ),
    rect(0, 638, WIDTH, 82, palette.deep),
    text(small, {x: WIDTH / 2, y: 693, size: 42, fill: WHITE, maxWidth: 1140}),
  );
}
