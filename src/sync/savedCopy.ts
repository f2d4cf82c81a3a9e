import {createReducer, type ActionReducerMapBuilder} from '@reduxjs/toolkit';
import * as v from 'valibot';
import type {Page} from '../../domain/calls';
import type {Instant} from '../../domain/time';
import {memberLeft} from '../features/memberSlice';
import type {Persistable} from './persisted';

export interface SavedCopy<Data> {
  data: Data | null;
  /** By the phone's clock. */
  syncedAt: Instant | null;
}

interface Reply<Payload> {
  payload: Payload;
  meta: {fulfilledTimeStamp: Instant};
}

/**
 * What a screen shows, online and off. Only a successful reply changes it,
 * and signing out clears it.
 */
export function savedCopy<Data>(
  key: string,
  schema: v.GenericSchema<unknown, Data>,
  addReplies: (builder: ActionReducerMapBuilder<SavedCopy<Data>>) => void,
): Persistable<SavedCopy<Data>> {
  const empty: SavedCopy<Data> = {data: null, syncedAt: null};
  return {
    key,
    schema: v.object({
      data: v.nullable(schema),
      syncedAt: v.nullable(v.number()),
    }),
    reducer: createReducer(empty, builder => {
      builder.addMatcher(memberLeft, () => empty);
      addReplies(builder);
    }),
  };
}

export function replaceWhole<Data>(
  _: unknown,
  {payload, meta}: Reply<Data>,
): SavedCopy<Data> {
  return {data: payload, syncedAt: meta.fulfilledTimeStamp};
}

/** Later pages stay in memory, so that a key stays small however far the list is read. */
export function replaceFirstPage<Item>(
  saved: SavedCopy<Item[]>,
  {payload: {pages}, meta}: Reply<{pages: Page<Item>[]}>,
): SavedCopy<Item[]> {
  return pages.length === 1
    ? {data: pages[0].items, syncedAt: meta.fulfilledTimeStamp}
    : saved;
}
