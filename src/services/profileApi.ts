import {doc, getDoc, serverTimestamp, updateDoc} from 'firebase/firestore/lite';
import * as v from 'valibot';
import type {CallReplies} from '../../domain/calls';
import {storedProfileSchema, type Profile} from '../../domain/profile';
import {nazunaApi} from '.';
import {fromServer} from './request';

export const profileApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    profile: build.query<Profile, void>({
      queryFn: fromServer(async (_, {firestore, uid}) => {
        const profile = await getDoc(doc(firestore, 'profiles', uid));
        return v.parse(storedProfileSchema, profile.data());
      }),
    }),
    saveProfile: build.mutation<Profile, Profile>({
      queryFn: fromServer(async (profile, {firestore, uid}) => {
        await updateDoc(doc(firestore, 'profiles', uid), {
          ...profile,
          updatedAt: serverTimestamp(),
        });
        return profile;
      }),
      invalidatesTags: ['News'],
    }),
    postcode: build.query<CallReplies['lookUpPostcode'], string>({
      queryFn: fromServer((postcode, {call}) =>
        call('lookUpPostcode', {postcode}),
      ),
    }),
  }),
});

export const {useProfileQuery, useSaveProfileMutation, useLazyPostcodeQuery} =
  profileApi;
