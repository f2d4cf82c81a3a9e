import {Router} from 'express';
import * as v from 'valibot';
import type {Ledger} from '../points/ledger';
import {carryOut, orderSchema} from './orders';

export function tillRouter(ledger: Ledger): Router {
  return Router().post('/', (request, response) => {
    response.json(carryOut(v.parse(orderSchema, request.body), ledger));
  });
}
