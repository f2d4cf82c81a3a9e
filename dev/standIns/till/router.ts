import path from 'node:path';
import express, {Router} from 'express';
import * as v from 'valibot';
import {unpackStores} from '../../../domain/storeDirectory';
import type {ListedStore} from '../../../domain/stores';
import type {Addresses} from '../../backend/addresses';
import type {Ledger} from '../points/ledger';
import {askTillFunction} from './coupons';
import {carryOut, orderSchema} from './orders';

const PAGE = path.join(__dirname, 'page');

interface DirectoryListing {
  documents?: {fields: {stores: {stringValue: string}}}[];
}

async function openStores(addresses: Addresses): Promise<ListedStore[]> {
  const response = await fetch(
    `${addresses.documents}/storeDirectory?pageSize=100`,
  );
  const {documents = []}: DirectoryListing = await response.json();
  return documents.flatMap(({fields}) =>
    unpackStores(fields.stores.stringValue),
  );
}

export function tillRouter(ledger: Ledger, addresses: Addresses): Router {
  return Router()
    .get('/', (_request, response) =>
      response.sendFile('till.html', {root: PAGE}),
    )
    .use(express.static(PAGE))
    .get('/stores', async (_request, response) => {
      response.json(await openStores(addresses));
    })
    .post('/', (request, response) => {
      response.json(carryOut(v.parse(orderSchema, request.body), ledger));
    })
    .post(['/coupons', '/claims'], async (request, response) => {
      const reply = await askTillFunction(
        addresses,
        request.path,
        request.body,
      );
      response.status(reply.status).json(await reply.json());
    });
}
