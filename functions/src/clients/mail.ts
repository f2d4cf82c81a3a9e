import pTimeout from 'p-timeout';
import {SECOND} from '../../../domain/time';
import {isLoopback, logFault, refuse} from '../core';
import {MAIL_FROM, SMTP_URL} from '../core/settings';

// Leaves the phone, which gives up at 15 s, time to hear the refusal.
const TIME_LIMIT = 8 * SECOND;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Refuses with `mailUnavailable` unless the mail server accepts the mail in time. */
export async function sendMail({to, subject, text}: Mail): Promise<void> {
  const {createTransport} = await import('nodemailer');
  try {
    const url = new URL(SMTP_URL.value());
    const transport = createTransport({
      host: url.hostname,
      port: Number(url.port) || undefined,
      secure: url.protocol === 'smtps:',
      requireTLS: !isLoopback(url),
      auth: url.username
        ? {
            user: decodeURIComponent(url.username),
            pass: decodeURIComponent(url.password),
          }
        : undefined,
      connectionTimeout: TIME_LIMIT,
      socketTimeout: TIME_LIMIT,
    });
    await pTimeout(
      transport.sendMail({
        from: MAIL_FROM.value(),
        // As an object, so that it is never read as a list of addresses.
        to: {name: '', address: to},
        subject,
        text,
      }),
      {milliseconds: TIME_LIMIT},
    );
  } catch (error) {
    logFault('Sending mail', error);
    refuse('mailUnavailable');
  }
}
