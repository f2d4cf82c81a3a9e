import {Router} from 'express';

export interface Mail {
  to: string;
  text: string;
  code: string;
}

/** Shows `mails`, which is in order of arrival. */
export function inboxRouter(mails: Mail[]): Router {
  return Router()
    .get('/inbox', (_request, response) => {
      const newest = mails.at(-1);
      response.json(newest ? {to: newest.to, code: newest.code} : null);
    })
    .get('/inbox/:address', (request, response) => {
      const address = request.params.address.toLowerCase();
      const newest = mails.findLast(mail => mail.to === address);
      response
        .status(newest ? 200 : 404)
        .type('text')
        .send(newest?.text ?? 'No mail has come for this address.');
    });
}
