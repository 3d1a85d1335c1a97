// A service worker that serves the preview's files from the Cache API, so that <img> and <video> can load their URIs.

async function createResponse(request) {
  const response = await self.caches.match(request.url);
  if (!response) return new Response(null, { status: 404 });

  const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.get('Range') ?? '');
  if (!range) return response;

  const blob = await response.blob();
  const start = Number(range[1]);
  if (start >= blob.size) return new Response(null, { status: 416 });

  const end = Math.min(Number(range[2] || Infinity), blob.size - 1);
  return new Response(blob.slice(start, end + 1), {
    status: 206,
    headers: { 'Content-Range': `bytes ${start}-${end}/${blob.size}`, 'Content-Length': end + 1 - start },
  });
}

self.addEventListener('install', () => self.skipWaiting());

// A page asks to be controlled on its first visit and after a hard reload.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (new URL(event.request.url).pathname.startsWith('/sandbox/')) {
    event.respondWith(createResponse(event.request));
  }
});
