import {
  circle,
  faded,
  line,
  path,
  place,
  rect,
  repeat,
  text,
  WHITE,
} from './svg';

// Each ornament is drawn around the origin.

function pointAt(radius: number, turns: number): string {
  const angle = turns * 2 * Math.PI;
  return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)} `;
}

export function burst(
  radius: number,
  fill: string,
  spikes = 18,
  depth = 0.86,
): string {
  const corners = repeat(spikes * 2, index =>
    pointAt(index % 2 ? radius * depth : radius, index / spikes / 2),
  );
  return path(`M${corners}Z`, fill);
}

export function rays(fill: string): string {
  return path(
    repeat(
      20,
      index =>
        `M0 0 ${pointAt(1800, index / 20)}${pointAt(1800, (index + 0.5) / 20)}Z`,
    ),
    fill,
  );
}

export function sparkle(
  x: number,
  y: number,
  scale: number,
  fill: string,
): string {
  return place(
    {x, y, scale},
    path('M0-20Q3-3 20 0Q3 3 0 20Q-3 3-20 0Q-3-3 0-20Z', fill),
  );
}

export function ribbon(
  words: string,
  width: number,
  fill: string,
  ink = WHITE,
): string {
  return (
    path(`M${-width / 2} -34h${width}l-22 34 22 34h${-width}l22-34Z`, fill) +
    text(words, {y: 14, size: 40, fill: ink, maxWidth: width - 70})
  );
}

export function bunting(width: number, colours: string[]): string {
  const count = Math.round(width / 70);
  const sag = (share: number): number => 110 * share * (1 - share);
  return repeat(count, index => {
    const [from, middle, to] = [0, 0.5, 1].map(step => (index + step) / count);
    return path(
      `M${from * width} ${sag(from)}L${to * width} ${sag(to)}L${middle * width} ${sag(middle) + 60}Z`,
      colours[index % colours.length],
    );
  });
}

/** The marks on packages, about 40 across. */
export const EMBLEMS = {
  leaf: fill =>
    path('M-17 17Q-22-18 19-19Q21 20-17 17Z', fill) +
    faded(0.7, line('M-13 13L8-8', WHITE, 2.5)),
  drop: fill =>
    path('M0-21Q16-1 16 6A16 15 0 0 1-16 6Q-16-1 0-21Z', fill) +
    faded(0.7, line('M-9 6Q-8 13-2 14', WHITE, 2.5)),
  flower: fill =>
    repeat(5, index => place({turn: index * 72}, circle(0, -11, 9.5, fill))) +
    circle(0, 0, 5.5, '#FCD34D'),
  sun: fill =>
    circle(0, 0, 10, fill) +
    repeat(8, index => place({turn: index * 45}, line('M0-15V-19', fill, 4))),
  cross: fill =>
    rect(-6, -18, 12, 36, fill, 3) + rect(-18, -6, 36, 12, fill, 3),
  citrus: () =>
    circle(0, 0, 20, '#F59E0B') +
    circle(0, 0, 17, '#FFFBEB') +
    repeat(6, index =>
      place({turn: index * 60}, path('M0-2L-6.5-14Q0-17 6.5-14Z', '#FBBF24')),
    ),
  bubbles: fill =>
    circle(-7, 6, 13, fill) +
    circle(12, -8, 8, fill) +
    circle(-3, -15, 4.5, fill) +
    circle(14, 11, 5, fill),
  star: fill => burst(21, fill, 5, 0.48),
} satisfies Record<string, (fill: string) => string>;
export type Emblem = keyof typeof EMBLEMS;
