import { once } from 'node:events';
import type { Server } from 'node:net';

import { z } from 'zod';

/** Starts `server` on a free loopback port, and returns that port. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return z.object({ port: z.number() }).parse(server.address()).port;
}
