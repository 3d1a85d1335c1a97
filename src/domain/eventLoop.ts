/** Resolves after pending touches and renders have had a turn on the JavaScript thread. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
