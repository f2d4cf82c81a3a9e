import JsBarcode from 'jsbarcode';

const QUIET_MODULES = 10;

export interface BarcodeLayout {
  /** One path for all bars, in modules, one unit high. */
  path: string;
  /** With the blank margin on each side. */
  modules: number;
  width: number;
}

/** Every module is a whole number of pixels, because a scanner misreads blurred edges. */
export function layOutBarcode(
  value: string,
  room: number,
  pixelRatio: number,
): BarcodeLayout {
  const encoded = {encodings: [] as {data: string}[]};
  JsBarcode(encoded, value, {format: 'CODE128'});
  const bits = encoded.encodings[0].data;

  const path = [...bits.matchAll(/1+/g)]
    .map(
      ({index, 0: bar}) =>
        `M${QUIET_MODULES + index} 0h${bar.length}v1h-${bar.length}z`,
    )
    .join('');
  const modules = bits.length + 2 * QUIET_MODULES;
  const modulePixels = Math.max(1, Math.floor((room * pixelRatio) / modules));
  return {path, modules, width: (modules * modulePixels) / pixelRatio};
}
