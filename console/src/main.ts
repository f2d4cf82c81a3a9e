import {mountConsole} from './mount';
import {connectFirebase} from './server/connection';

function setting(name: string): string {
  const value: string | undefined = import.meta.env[name];
  if (!value) {
    const message = `This console was built without ${name}. Set it in .env and build again.`;
    document.body.textContent = message;
    throw new Error(message);
  }
  return value;
}

mountConsole(
  connectFirebase({
    apiKey: setting('FIREBASE_API_KEY'),
    projectId: setting('FIREBASE_PROJECT_ID'),
  }),
);
