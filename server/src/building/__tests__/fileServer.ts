import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `files` (name to bytes) on loopback. Tests change `behaviour`, and read what was asked for in `requests`. */
export async function startFileServer(files) {
  const behaviour = { acceptsRanges: true, cutAfterBytes: Infinity, etag: '"1"', refuses: () => false };
  const requests = [];
  const server = createServer((request, response) => {
    const name = request.url.slice(1);
    const bytes = files[name];
    if (!bytes) return response.writeHead(404).end();
    const [, from, to] = (behaviour.acceptsRanges && /bytes=(\d+)-(\d*)/.exec(request.headers.range)) || [];
    const [start, end] = [Number(from ?? 0), Math.min(bytes.length, to ? Number(to) + 1 : Infinity)];
    if (behaviour.refuses(name, start)) return response.writeHead(403).end();
    requests.push({ name, start, length: end - start });
    response.writeHead(from ? 206 : 200, {
      etag: behaviour.etag,
      'content-length': end - start,
      ...(from && { 'content-range': `bytes ${start}-${end - 1}/${bytes.length}` }),
    });
    if (end - start <= behaviour.cutAfterBytes) return response.end(bytes.subarray(start, end));
    response.write(bytes.subarray(start, start + behaviour.cutAfterBytes));
    setTimeout(() => response.destroy(), 50);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    behaviour,
    requests,
    urlOf: (name) => `http://127.0.0.1:${server.address().port}/${name}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
