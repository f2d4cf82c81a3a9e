import escapeHtml from 'escape-html';
import type {NewsItem} from '../../../../domain/news';
import type {Language} from '../../../locales';
import {DATE_FORMATS} from '../../../utils/format';
import type {Palette} from '../../../utils/palette';

// The server has cleaned the body. The policy is a second lock: pictures and our styles only.
const POLICY =
  "default-src 'none'; img-src https: http:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

export function articleDocument(
  item: NewsItem,
  palette: Palette,
  language: Language,
): string {
  const picture = item.imageUrl
    ? `<img src="${escapeHtml(item.imageUrl)}" alt="">`
    : '';
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<style>
  html { font: 16px system-ui, sans-serif; font: -apple-system-body; }
  body { margin: 20px; line-height: 1.7; overflow-wrap: anywhere; color: ${palette.strong}; background: ${palette.page}; }
  time { font-size: 0.85em; font-weight: 600; color: ${palette.muted}; }
  h1 { margin: 4px 0 16px; font-size: 1.4em; font-weight: 800; line-height: 1.35; }
  h2, h3 { font-size: 1.1em; font-weight: 800; }
  a { color: ${palette.accent}; }
  img { max-width: 100%; border-radius: 16px; }
  ul, ol { padding-left: 1.4em; }
  blockquote { margin: 16px 0; padding-left: 16px; border-left: 4px solid ${palette.hairline}; }
</style>
</head>
<body>
<time>${DATE_FORMATS[language].moment(item.publishedAt)}</time>
<h1>${escapeHtml(item.title)}</h1>
${picture}
${item.bodyHtml}
</body>
</html>`;
}
