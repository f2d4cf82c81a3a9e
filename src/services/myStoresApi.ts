import {
  arrayRemove,
  arrayUnion,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  type FieldValue,
} from 'firebase/firestore/lite';
import {nazunaApi} from '.';
import {isDeniedByRules} from './failure';
import {fromServer, type Backend} from './request';

// The server applies the change to its own list, so two phones never undo each other.
function changeStoreIds(
  {firestore, uid}: Backend,
  storeIds: FieldValue,
): Promise<void> {
  return setDoc(
    doc(firestore, 'myStores', uid),
    {userId: uid, storeIds, updatedAt: serverTimestamp()},
    {merge: true},
  );
}

export const myStoresApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    myStores: build.query<string[], void>({
      queryFn: fromServer(async (_, {firestore, uid}) => {
        const myStores = await getDoc(doc(firestore, 'myStores', uid));
        return (myStores.get('storeIds') as string[] | undefined) ?? [];
      }),
      providesTags: ['MyStores'],
    }),
    addMyStore: build.mutation<{added: boolean}, string>({
      queryFn: fromServer(
        async (storeId, backend): Promise<{added: boolean}> => {
          try {
            await changeStoreIds(backend, arrayUnion(storeId));
            return {added: true};
          } catch (error) {
            // The rules deny a sixth store.
            if (isDeniedByRules(error)) {
              return {added: false};
            }
            throw error;
          }
        },
      ),
      invalidatesTags: ['MyStores', 'Flyers', 'Coupons'],
    }),
    removeMyStore: build.mutation<null, string>({
      queryFn: fromServer(async (storeId, backend) => {
        await changeStoreIds(backend, arrayRemove(storeId));
        return null;
      }),
      invalidatesTags: ['MyStores', 'Flyers', 'Coupons'],
    }),
  }),
});

export const {
  useMyStoresQuery,
  useAddMyStoreMutation,
  useRemoveMyStoreMutation,
} = myStoresApi;
