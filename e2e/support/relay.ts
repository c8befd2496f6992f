import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test as base } from './test';

/**
 * Puts a relay between the browser and the server, for faults on the wire that a service worker meets too.
 * `relay.tamper(pattern, (body, response) => …)` takes over the sending of matching answers, until `relay.mend()`.
 */
export const test = base.extend({
  async relay({ server }, provide) {
    let fault = null;
    let isDown = false;
    const relay = createServer((request, response) => {
      if (isDown) return request.socket.destroy();
      const send = fault?.pattern.test(request.url) && fault.send;
      const headers = send ? {} : request.headers;
      const onward = forward(
        server.url + request.url,
        { method: request.method, headers },
        async (answer) => {
          response.writeHead(answer.statusCode, answer.headers);
          if (send) send(await buffer(answer), response);
          else answer.pipe(response);
        },
      );
      request.pipe(onward).on('error', () => response.destroy());
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    await provide({
      url: `http://127.0.0.1:${relay.address().port}`,
      tamper: (pattern, send) => (fault = { pattern, send }),
      cut: () => (isDown = true),
      mend: () => ([fault, isDown] = [null, false]),
    });
    relay.close().closeAllConnections();
  },

  baseURL: ({ relay }, provide) => provide(relay.url),
});
