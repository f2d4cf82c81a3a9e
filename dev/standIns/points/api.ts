import {Router} from 'express';
import * as v from 'valibot';
import {STAND_IN_SECRET} from '../secrets';
import type {Ledger} from './ledger';

const holder = v.object({phone: v.string(), birthDate: v.string()});
const memberId = v.string();
const cardNumber = v.string();

const issueSchema = v.object({memberId, holder});
const linkSchema = v.object({cardNumber, memberId, holder});
const unlinkSchema = v.object({memberId, holder: v.nullable(holder)});
const statementSchema = v.object({
  cardNumber,
  after: v.number(),
  limit: v.number(),
});

/** The contract in docs/point-service.md. */
export function pointServiceRouter(ledger: Ledger): Router {
  return Router()
    .use((request, response, next) => {
      if (request.get('authorization') === `Bearer ${STAND_IN_SECRET}`) {
        next();
      } else {
        response.sendStatus(401);
      }
    })
    .post('/issue', (request, response) => {
      const input = v.parse(issueSchema, request.body);
      response.json({card: ledger.issue(input.memberId, input.holder).card});
    })
    .post('/link', (request, response) => {
      const input = v.parse(linkSchema, request.body);
      const {card} = ledger.link(
        input.cardNumber,
        input.memberId,
        input.holder,
      );
      response.json({card});
    })
    .post('/unlink', (request, response) => {
      const input = v.parse(unlinkSchema, request.body);
      ledger.unlink(input.memberId, input.holder);
      response.json({unlinked: true});
    })
    .post('/statement', (request, response) => {
      const input = v.parse(statementSchema, request.body);
      const {card, entries} = ledger.find(input.cardNumber);
      response.json({
        card,
        entries: entries.slice(input.after, input.after + input.limit),
      });
    });
}
