import type {Refusal} from '../../domain/refusals';
import type {Instant} from '../../domain/time';

/** Why a request came to nothing. Each has a message under `failure` in the locales. */
export type Failure = Refusal | 'offline' | 'accountChanged';

/** Data for a screen: the saved copy, with how its latest refresh is going. */
export interface Loadable<Data> {
  data: Data | null;
  syncedAt: Instant | null;
  fetching: boolean;
  failure: Failure | null;
  refresh(): PromiseLike<unknown>;
}

export interface Paging {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
}

export interface PagedLoadable<Item> extends Loadable<Item[]> {
  paging: Paging;
}
