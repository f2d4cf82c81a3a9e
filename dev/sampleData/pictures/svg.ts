// Phone decoders draw shapes, gradients and text, but no filters, CSS or web fonts.

export const RED = '#E3001B';
export const YELLOW = '#FFE600';
export const WHITE = '#FFFFFF';
export const INK = '#1E293B';

const FONTS = 'Helvetica, Arial, Noto Sans CJK JP, sans-serif';

type Attributes = Record<string, string | number>;

export function tag(
  name: string,
  attributes: Attributes,
  ...children: string[]
): string {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${value}"`,
  );
  return `<${name}${pairs.join('')}>${children.join('')}</${name}>`;
}

export function rect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  rx = 0,
): string {
  return tag('rect', {x, y, width, height, fill, rx});
}

export function circle(
  cx: number,
  cy: number,
  r: number,
  fill: string,
): string {
  return tag('circle', {cx, cy, r, fill});
}

export function path(d: string, fill: string): string {
  return tag('path', {d, fill});
}

export function line(d: string, stroke: string, width: number): string {
  return tag('path', {
    d,
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-linecap': 'round',
  });
}

export function faded(opacity: number, ...children: string[]): string {
  return tag('g', {opacity}, ...children);
}

export function place(
  {
    x = 0,
    y = 0,
    scale = 1,
    turn = 0,
  }: Partial<Record<'x' | 'y' | 'scale' | 'turn', number>>,
  ...children: string[]
): string {
  return tag(
    'g',
    {transform: `translate(${x} ${y}) rotate(${turn}) scale(${scale})`},
    ...children,
  );
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({length: count}, (_, index) => draw(index)).join('');
}

interface Lettering {
  x?: number;
  y: number;
  size: number;
  fill: string;
  /** The type shrinks to stay about this wide. */
  maxWidth?: number;
  anchor?: 'start' | 'middle' | 'end';
  outline?: string;
}

/** A guess at the width of bold type, in ems. Each phone has its own font. */
export function ems(words: string): number {
  const widthOf = (letter: string): number => {
    if (/[^ -ÿ]|[%MWm]/.test(letter)) {
      return 1;
    }
    return /[A-Z]/.test(letter) ? 0.72 : 0.56;
  };
  return [...words].reduce((sum, letter) => sum + widthOf(letter), 0);
}

export function text(
  words: string,
  {
    x = 0,
    y,
    size,
    fill,
    maxWidth = Infinity,
    anchor = 'middle',
    outline,
  }: Lettering,
): string {
  const fontSize = Math.min(size, Math.floor(maxWidth / ems(words)));
  const shared = {x, y, 'font-size': fontSize, 'text-anchor': anchor};
  const escaped = words.replaceAll('&', '&amp;');
  const edge = outline
    ? tag(
        'text',
        {
          ...shared,
          stroke: outline,
          'stroke-width': fontSize / 6,
          'stroke-linejoin': 'round',
        },
        escaped,
      )
    : '';
  return edge + tag('text', {...shared, fill}, escaped);
}

const ROUNDNESS = tag(
  'linearGradient',
  {id: 'round'},
  ...[
    [0, INK, 0.16],
    [0.1, INK, 0],
    [0.1, WHITE, 0],
    [0.2, WHITE, 0.45],
    [0.42, WHITE, 0],
    [0.66, INK, 0],
    [1, INK, 0.26],
  ].map(([offset, colour, opacity]) =>
    tag('stop', {offset, 'stop-color': colour, 'stop-opacity': opacity}),
  ),
);

/** A shape lit from the left, with `print` under the light. */
export function solid(d: string, fill: string, ...print: string[]): string {
  return path(d, fill) + print.join('') + path(d, 'url(#round)');
}

export function picture(
  width: number,
  height: number,
  ...children: string[]
): string {
  return tag(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width,
      height,
      viewBox: `0 0 ${width} ${height}`,
      'font-family': FONTS,
      'font-weight': 'bold',
    },
    tag('defs', {}, ROUNDNESS),
    ...children,
  );
}
