import {createRoot} from 'react-dom/client';
import {Console} from './Console';
import type {Connection} from './server/connection';

export function mountConsole(connection: Connection): void {
  const root = document.body.appendChild(document.createElement('div'));
  createRoot(root).render(<Console connection={connection} />);
}
