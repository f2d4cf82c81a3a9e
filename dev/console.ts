import path from 'node:path';

const HOST = '127.0.0.1';
const PROJECT_ID = 'demo-nazuna';

/** Serves the staff console on loopback, connected to the emulators. */
export async function startConsole(ports: {
  console: number;
  auth: number;
  functions: number;
}): Promise<{stop(): Promise<void>}> {
  const {createServer} = await import('vite');
  const server = await createServer({
    root: path.join(__dirname, 'consoleEntry'),
    cacheDir: path.join(__dirname, '../node_modules/.vite'),
    logLevel: 'warn',
    clearScreen: false,
    define: {EMULATORS: {...ports, host: HOST, projectId: PROJECT_ID}},
    server: {host: HOST, port: ports.console, strictPort: true},
  });
  await server.listen();
  return {stop: () => server.close()};
}
