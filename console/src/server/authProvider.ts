import {signInWithCustomToken, signOut, type Auth} from 'firebase/auth';
import type {AuthProvider} from 'react-admin';
import {reasonOf, type Call, type Input} from './calls';

const ENDS_THE_SESSION = ['signInRequired', 'notStaff', 'accountDeleted'];

export function makeAuthProvider(auth: Auth, call: Call): AuthProvider {
  return {
    async login(input: Input<'verifyCode'>) {
      const {token} = await call('verifyCode', input);
      await signInWithCustomToken(auth, token);
      try {
        await call('checkStaff', {});
      } catch (error) {
        await signOut(auth);
        throw error;
      }
    },

    logout: () => signOut(auth),

    async checkAuth() {
      await auth.authStateReady();
      if (!auth.currentUser) {
        // `false` opens the sign-in page without an error notice.
        throw {message: false};
      }
    },

    async checkError(error: unknown) {
      if (ENDS_THE_SESSION.includes(reasonOf(error))) {
        throw new Error(`failures.${reasonOf(error)}`);
      }
    },

    async getIdentity() {
      const user = auth.currentUser;
      return {id: user?.uid ?? '', fullName: user?.email ?? undefined};
    },
  };
}
