import { once } from 'node:events';
import { createServer } from 'node:net';

export const PORTS = { server: 4000, site: 4001, inbox: 4002, preview: 4003 };

export async function assertPortsAreFree() {
  for (const port of Object.values(PORTS)) {
    const server = createServer().listen(port, '127.0.0.1');
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(`Port ${port} is in use. Is npm run dev already running?`, { cause });
    }
    await once(server.close(), 'close');
  }
}
