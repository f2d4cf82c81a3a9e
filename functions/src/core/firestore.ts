import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

/** The project and the database's address come from the environment. */
export const db = getFirestore(initializeApp());
