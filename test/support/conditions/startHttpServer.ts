import { once } from 'node:events';
import { createServer } from 'node:http';

/** Listens on a free loopback port, and records the URL of each request. */
export async function startHttpServer() {
  const server = createServer((request, response) => {
    handle.requestUrls.push(new URL(request.url, handle.baseUrl));
    handle.sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const handle = {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    requestUrls: [],
    sendResponse: (response) => response.end(),
    setResponse(status, body, contentType = 'application/json') {
      handle.sendResponse = (response) =>
        response.writeHead(status, { 'Content-Type': contentType }).end(body);
    },
    async stopServer() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return handle;
}
