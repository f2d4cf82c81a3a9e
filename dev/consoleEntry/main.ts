import {connectAuthEmulator} from 'firebase/auth';
import {connectFunctionsEmulator} from 'firebase/functions';
import {mountConsole} from '../../console/src/mount';
import {connectFirebase} from '../../console/src/server/connection';

// dev/console.ts defines this when it starts Vite.
declare const EMULATORS: {
  projectId: string;
  host: string;
  auth: number;
  functions: number;
};

const {projectId, host} = EMULATORS;
const connection = connectFirebase({projectId, apiKey: 'emulator'});
connectAuthEmulator(connection.auth, `http://${host}:${EMULATORS.auth}`, {
  disableWarnings: true,
});
connectFunctionsEmulator(connection.functions, host, EMULATORS.functions);
mountConsole(connection);
