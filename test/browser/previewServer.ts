import { once } from 'node:events';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dev/dist');
const INDEX_PATH = path.join(EXPORT_DIRECTORY, 'index.html');

/** The types that a browser does not detect from the content. */
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

export interface PreviewServer {
  origin: string;
  close(): void;
}

/** A path without an extension is a route of the single-page app. */
const serveFile: RequestListener = (request, response) => {
  const urlPath = path.posix.normalize(decodeURI(new URL(request.url ?? '/', 'http://localhost').pathname));
  const filePath = path.extname(urlPath) ? path.join(EXPORT_DIRECTORY, urlPath) : INDEX_PATH;
  if (
    !filePath.startsWith(EXPORT_DIRECTORY + path.sep) ||
    !statSync(filePath, { throwIfNoEntry: false })?.isFile()
  ) {
    response.writeHead(404).end();
    return;
  }
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
  createReadStream(filePath).pipe(response);
};

/** Uses the running preview at PREVIEW_URL when that is set, and otherwise serves `dev/dist` on loopback. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { origin: new URL(process.env.PREVIEW_URL).origin, close() {} };
  if (!existsSync(INDEX_PATH)) {
    throw new Error('dev/dist does not exist. Run `npm run build:preview`, or set PREVIEW_URL.');
  }
  const server = createServer(serveFile).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
