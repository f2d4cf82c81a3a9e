import {
  collection,
  getDocs,
  orderBy,
  query,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import {
  applyChanges,
  readDirectory,
  saveChanges,
  type Directory,
  type DirectoryChange,
} from '../sync/storeDirectory';
import {nazunaApi} from '.';
import {fromPhone, fromServer, servicesOf, type Backend} from './request';

async function readChanges(
  {firestore}: Backend,
  {since}: Directory,
): Promise<DirectoryChange[]> {
  const {docs} = await getDocs(
    query(
      collection(firestore, 'storeDirectory'),
      where('updatedAt', '>', new Timestamp(since.seconds, since.nanoseconds)),
      orderBy('updatedAt'),
    ),
  );
  return docs.map(part => {
    const {seconds, nanoseconds} = part.get('updatedAt') as Timestamp;
    return {
      id: part.id,
      packed: part.get('stores') as string,
      updatedAt: {seconds, nanoseconds},
    };
  });
}

const savedDirectoryApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    savedDirectory: build.query<Directory, void>({
      queryFn: fromPhone((_, {storage}) => readDirectory(storage)),
      structuralSharing: false,
    }),
  }),
});

const storeApi = savedDirectoryApi.injectEndpoints({
  endpoints: build => ({
    /** Brings `savedDirectory` up to date, on the screen first and then in storage. */
    pullDirectory: build.query<null, void>({
      queryFn: fromServer(async (_, backend, api) => {
        const {endpoints, util} = savedDirectoryApi;
        const saved = await api
          .dispatch(
            endpoints.savedDirectory.initiate(undefined, {subscribe: false}),
          )
          .unwrap();
        const changes = await readChanges(backend, saved);
        const directory = applyChanges(saved, changes, Date.now());
        await api.dispatch(
          util.upsertQueryData('savedDirectory', undefined, directory),
        );
        await saveChanges(servicesOf(api).storage, directory, changes);
        return null;
      }),
    }),
  }),
});

export const {useSavedDirectoryQuery, usePullDirectoryQuery} = storeApi;
