const MAX_MESSAGE_LENGTH = 1000;

const PRIVATE_TEXT = [
  // An e-mail address, plain or inside a URL.
  /[^\s"']+(?:@|%40)[^\s"']*/g,
  // A token, key or user id. The digit tells it from a long name in code.
  /(?=[\w.:+/=-]*\d)[\w.:+/=-]{20,}/g,
  // A sign-in code, card number, phone number, postcode or birth date.
  /\d(?:[\s/−ー-]?\d){5,}/g,
];

const STACK_FRAME = /^\s+at /;

function redact(text: string): string {
  const start = text.normalize('NFKC').slice(0, MAX_MESSAGE_LENGTH);
  return PRIVATE_TEXT.reduce(
    (rest, pattern) => rest.replace(pattern, '[removed]'),
    start,
  );
}

/** A copy that may leave the phone: the name, the stack frames and a cleaned message. */
export function redactError(thrown: unknown): Error {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));

  const copy = new Error(redact(error.message));
  copy.name = error.name;
  copy.stack = [String(copy), ...frames].join('\n');
  return copy;
}
