// Japanese keyboards give many kinds of dash, the long-vowel mark among them.
const SEPARATORS = /[\s\-‐‑‒–—―−ー.・/()〒]/g;
const KATAKANA_TO_HIRAGANA = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);
const DATE_WITH_SEPARATORS = /^(\d{4})\D{1,3}(\d{1,2})\D{1,3}(\d{1,2})\s*日?$/;
const DATE_OF_EIGHT_DIGITS = /^(\d{4})(\d{2})(\d{2})$/;

/** Turns full-width letters and digits into plain ones, and trims. */
export function plainWidth(typed: string): string {
  return typed.normalize('NFKC').trim();
}

/** Drops separators from a typed number. Letters stay, so that a check can refuse them. */
export function compactNumber(typed: string): string {
  return plainWidth(typed).replace(SEPARATORS, '');
}

/** Autofill gives Japanese numbers with the country code. */
export function domesticPhone(typed: string): string {
  return compactNumber(typed).replace(/^\+810?/, '0');
}

/** Rewrites a year-first date as `YYYY-MM-DD`. Anything else is left for a check to refuse. */
export function dashedDate(typed: string): string {
  const text = plainWidth(typed);
  const parts =
    DATE_OF_EIGHT_DIGITS.exec(text) ?? DATE_WITH_SEPARATORS.exec(text);
  if (!parts) {
    return text;
  }
  const [, year, month, day] = parts;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Gives one spelling to the ways in which people write the same name. */
export function foldForSearch(text: string): string {
  return (
    plainWidth(text)
      .toLowerCase()
      .replace(/[ァ-ヶ]/g, kana =>
        String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
      )
      // 緑ヶ丘, 緑ケ丘 and 緑が丘 are one name.
      .replace(/[ゖゕが]/g, 'け')
      .replace(/(\d)[‐–—―−ー]/g, '$1-')
      // Or else a search for 京都 (Kyoto) would find all of 東京都 (Tokyo).
      .replace(/東京都/g, '東京')
  );
}
