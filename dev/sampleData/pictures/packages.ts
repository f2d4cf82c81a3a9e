import {EMBLEMS, type Emblem} from './ornaments';
import {
  circle,
  faded,
  INK,
  line,
  path,
  place,
  rect,
  repeat,
  solid,
  tag,
  text,
  WHITE,
} from './svg';

const CREAM = '#FFFDF7';
const GOLD = '#E2B24A';
const AMBER_GLASS = '#6B3410';

interface Print {
  colour: string;
  emblem: Emblem;
  brand: string;
  japanese: string;
}

export interface Packaging extends Print {
  shape: keyof typeof SHAPES;
}

/** The emblem at height `y`, with the two names under it. */
function label(
  print: Print,
  y: number,
  maxWidth: number,
  fill: string,
): string {
  return (
    place({y}, EMBLEMS[print.emblem](fill)) +
    text(print.brand, {y: y + 44, size: 25, fill, maxWidth}) +
    text(print.japanese, {y: y + 62, size: 14, fill, maxWidth})
  );
}

function cap(width: number, top: number, height: number, fill: string): string {
  return solid(
    `M${-width / 2} ${top + height}V${top + 4}q0-4 4-4h${width - 8}q4 0 4 4V${top + height}Z`,
    fill,
  );
}

/** The top and side of a carton whose front is centred on the origin. */
function depth(width: number, height: number, fill: string): string {
  const top = `M${-width / 2} ${-height}l22-15h${width}l-22 15Z`;
  const side = `M${width / 2} 0v${-height}l22-15v${height}Z`;
  return (
    path(top + side, fill) + faded(0.35, path(top, WHITE), path(side, INK))
  );
}

// Each shape stands on the origin, and is at most 200 wide and 240 high.
const SHAPES = {
  pump: print => [
    cap(12, -226, 28, CREAM),
    path('M18-224v-9q0-6-6-6h-46q-12 0-16 14l8 3q3-5 10-4Z', GOLD),
    cap(40, -204, 24, GOLD),
    solid(
      'M-54-16V-140Q-54-182-18-182H18Q54-182 54-140V-16Q54 0 38 0H-38Q-54 0-54-16Z',
      print.colour,
    ),
    rect(-42, -134, 84, 112, CREAM, 12),
    label(print, -100, 74, print.colour),
  ],
  tube: print => [
    cap(62, -40, 40, print.colour),
    solid(
      'M-56-218H56L34-38H-34Z',
      CREAM,
      path('M-56-218H56L52-186Q0-160-53-194Z', print.colour),
      path('M-36.5-58H36.5L36-52H-36Z', GOLD),
    ),
    rect(-57, -228, 114, 12, print.colour, 2),
    label(print, -144, 70, print.colour),
  ],
  box: print => [
    depth(132, 180, print.colour),
    rect(-66, -180, 132, 180, print.colour),
    path('M-66-52Q0-84 66-62V-10H-66Z', CREAM),
    line('M-64-53Q0-84 64-63', GOLD, 4),
    label(print, -148, 116, WHITE),
    repeat(3, index =>
      place(
        {x: index * 34 - 34, y: -36, turn: -35},
        rect(-15, -6, 30, 12, GOLD, 6),
        path('M0-6h9a6 6 0 0 1 0 12H0Z', print.colour),
      ),
    ),
  ],
  tissues: print => [
    depth(170, 112, print.colour),
    solid(
      'M-26-119Q-30-150-52-170Q-14-166 4-190Q24-164 62-166Q44-146 44-119Z',
      WHITE,
    ),
    rect(-85, -112, 170, 112, print.colour),
    faded(
      0.3,
      circle(-60, -86, 16, WHITE),
      circle(62, -84, 11, WHITE),
      circle(68, -18, 8, WHITE),
    ),
    label(print, -80, 130, WHITE),
  ],
  pouch: print => [
    place({x: -52, y: -198, turn: -38}, cap(26, -22, 26, CREAM)),
    solid(
      'M-34-216H72Q64-110 72-10Q0 8-72-10Q-66-100-72-184Z',
      print.colour,
      faded(0.3, path('M-70-44Q0-14 69-58L72-10Q0 8-72-10Z', WHITE)),
    ),
    circle(0, -118, 59, CREAM),
    label(print, -146, 88, print.colour),
  ],
  bottle: print => [
    cap(34, -238, 22, print.colour),
    solid(
      'M-15-217H15Q18-200 34-186Q44-176 44-160V-14Q44 0 30 0H-30Q-44 0-44-14V-160Q-44-176-34-186Q-18-200-15-217Z',
      WHITE,
      faded(
        0.4,
        path(
          'M-30-190H30Q44-178 44-160V-14Q44 0 30 0H-30Q-44 0-44-14V-160Q-44-178-30-190Z',
          print.colour,
        ),
      ),
      rect(-44, -156, 88, 112, print.colour),
    ),
    faded(0.6, line('M-38-30H38M-38-18H38', WHITE, 2)),
    label(print, -124, 76, WHITE),
  ],
  jar: print => [
    solid(
      'M-76-112H76Q84-108 84-94V-24Q84 0 58 0H-58Q-84 0-84-24V-94Q-84-108-76-112Z',
      print.colour,
    ),
    cap(160, -152, 40, CREAM),
    rect(-80, -117, 160, 6, GOLD),
    label(print, -80, 130, WHITE),
  ],
  spray: print => [
    line('M-26-210Q-28-190-44-178', print.colour, 9),
    solid('M-52-238H16Q38-236 42-210L18-206V-186H-14V-208L-52-214Z', CREAM),
    rect(-64, -237, 14, 22, print.colour, 3),
    solid(
      'M-16-186H20Q22-160 44-138Q54-128 54-108V-14Q54 0 40 0H-40Q-54 0-54-14V-104Q-54-124-36-136Q-16-150-16-186Z',
      print.colour,
    ),
    rect(-43, -116, 86, 102, CREAM, 14),
    label(print, -88, 76, print.colour),
  ],
  pills: print => [
    solid(
      'M-38-166H38Q60-156 60-134V-16Q60 0 44 0H-44Q-60 0-60-16V-134Q-60-156-38-166Z',
      AMBER_GLASS,
      rect(-60, -132, 120, 114, print.colour),
      rect(-60, -124, 120, 98, CREAM),
    ),
    cap(88, -198, 34, GOLD),
    label(print, -98, 104, print.colour),
  ],
  dropper: print => [
    solid('M-12-186V-222a12 12 0 0 1 24 0V-186Z', INK),
    cap(42, -190, 42, GOLD),
    solid(
      'M-20-150H20Q48-146 48-120V-14Q48 0 34 0H-34Q-48 0-48-14V-120Q-48-146-20-150Z',
      print.colour,
    ),
    label(print, -98, 80, WHITE),
  ],
  bag: print => [
    solid(
      'M-80-206H80Q72-186 80-150Q88-100 80-52Q72-20 80 0H-80Q-72-20-80-52Q-88-100-80-150Q-72-186-80-206Z',
      print.colour,
    ),
    faded(0.5, line('M-74-197H74M-74-9H74', WHITE, 4)),
    circle(0, -104, 68, GOLD),
    circle(0, -104, 63, CREAM),
    label(print, -132, 104, print.colour),
  ],
  cup: print => [
    faded(
      0.3,
      repeat(3, index =>
        line(`M${index * 32 - 32} -176q-12-12 0-22t0-22`, '#94A3B8', 6),
      ),
    ),
    solid(
      'M-74-154H74L54 0H-54Z',
      CREAM,
      path('M-74-154H74L71-132H-71ZM-57-22H57L54 0H-54Z', print.colour),
    ),
    cap(160, -164, 11, GOLD),
    label(print, -102, 108, print.colour),
  ],
  tote: print => [
    line('M-38-156Q-40-232 0-232T38-156', print.colour, 10),
    solid(
      'M-80-162H80L90-8Q90 0 80 0H-80Q-90 0-90-8Z',
      '#F6EBD3',
      path('M-88-30H88L90-8Q90 0 80 0H-80Q-90 0-90-8Z', print.colour),
    ),
    label(print, -116, 130, print.colour),
  ],
} satisfies Record<string, (print: Print) => string[]>;

export function drawPackage(packaging: Packaging): string {
  const shadow = tag('ellipse', {rx: 78, ry: 8, fill: INK, opacity: 0.14});
  return shadow + SHAPES[packaging.shape](packaging).join('');
}

/** The first package in front, and the other two behind it on either side. */
export function drawTrio([
  front,
  left = front,
  right = left,
]: Packaging[]): string {
  return (
    place({x: -112, y: -10, scale: 0.76, turn: -7}, drawPackage(left)) +
    place({x: 112, y: -10, scale: 0.76, turn: 7}, drawPackage(right)) +
    drawPackage(front)
  );
}
