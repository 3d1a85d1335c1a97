import type { BrowserContext } from 'playwright-core';

import { launchChromium } from './launchChromium';
import { createPreviewPage, type OpenOptions, type PreviewPage } from './PreviewPage';
import { startPreviewServer } from './previewServer';

const ACTION_TIMEOUT_MS = 60_000;
/** The status bar and home indicator of a 390 × 844 iPhone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Blocks everything that would leave `origin`. The promise rejects at the first such request or page error. */
function watchForFaults(context: BrowserContext, origin: string): Promise<never> {
  const isExternal = (url: URL | string): boolean => new URL(url).host !== new URL(origin).host;
  return new Promise((_, reject) => {
    context.on('weberror', (webError) => reject(webError.error()));
    Promise.all([
      context.route(isExternal, (route) => {
        reject(new Error(`A request left the preview's origin: ${route.request().url()}`));
        return route.abort();
      }),
      // No socket is connected, not even Metro's, so an edit cannot reload the page during a run.
      context.routeWebSocket(/./, (socket) => {
        if (isExternal(socket.url()))
          reject(new Error(`A WebSocket left the preview's origin: ${socket.url()}`));
      }),
    ]).catch(reject);
  });
}

/** Runs `action` in a new browser with empty storage. Fails on a page error or a request to another origin. */
export async function withPreview(
  action: (preview: PreviewPage) => Promise<void>,
  defaults: OpenOptions = {},
): Promise<void> {
  const server = await startPreviewServer();
  try {
    const browser = await launchChromium();
    try {
      const context = await browser.newContext({
        deviceScaleFactor: 2,
        colorScheme: 'dark',
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      context.setDefaultTimeout(ACTION_TIMEOUT_MS);
      const faultPromise = watchForFaults(context, server.origin);
      const page = await context.newPage();
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await Promise.race([faultPromise, action(createPreviewPage(page, server.origin, defaults))]);
    } finally {
      await browser.close();
    }
  } finally {
    server.close();
  }
}
