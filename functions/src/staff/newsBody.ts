import type {IOptions} from 'sanitize-html';
import {isImageUrl} from '../../../domain/staff/fields';

const SUMMARY_LENGTH = 160;

const ALLOW_LIST: IOptions = {
  allowedTags:
    'p br hr h1 h2 h3 h4 h5 h6 ul ol li blockquote pre code strong b em i u s a img'.split(
      ' ',
    ),
  allowedAttributes: {a: ['href'], img: ['src', 'alt'], ol: ['start']},
  allowedSchemes: ['https', 'http'],
  allowProtocolRelative: false,
  exclusiveFilter: ({tag, attribs}) =>
    tag === 'img' && !isImageUrl(attribs.src ?? ''),
};

export async function cleanNewsBody(html: string): Promise<string> {
  // Every function loads this file, and only saving news needs the cleaner.
  const {default: sanitizeHtml} = await import('sanitize-html');
  return sanitizeHtml(html, ALLOW_LIST);
}

/** The opening of a body as plain text. The body must have been cleaned. */
export function summaryOf(cleanHtml: string): string {
  const text = cleanHtml
    .replace(/<(br|\/p|\/h\d|\/li|\/pre|\/blockquote)\b[^>]*>/g, ' ')
    .replace(/<[^>]*>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&')
    .replace(/\s+/g, ' ')
    .trim();
  return [...text].slice(0, SUMMARY_LENGTH).join('');
}
