import path from 'node:path';
import {LOOPBACK, type Ports} from './ports';

/** Serves the staff console on loopback, connected to the emulators. */
export async function startConsole(
  ports: Ports,
): Promise<{stop(): Promise<void>}> {
  const {createServer} = await import('vite');
  const server = await createServer({
    root: path.join(__dirname, 'consoleEntry'),
    cacheDir: path.join(__dirname, '../node_modules/.vite'),
    logLevel: 'warn',
    clearScreen: false,
    define: {PORTS: ports},
    server: {host: LOOPBACK, port: ports.console, strictPort: true},
  });
  await server.listen();
  return {stop: () => server.close()};
}
