/** The sign-in code in a mail's text, or '' if it has none. */
export function codeIn(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? '';
}
