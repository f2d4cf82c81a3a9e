import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {RequestError} from './failure';

/** Each area injects its own endpoints. */
export const nazunaApi = createApi({
  baseQuery: fakeBaseQuery<RequestError>(),
  tagTypes: ['Coupons', 'Flyers', 'Miles', 'MyStores', 'News', 'Points'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
