import { runAbortable } from './abortableCalls';

function neverSettle(): Promise<never> {
  return new Promise(() => {});
}

describe('runAbortable', () => {
  it('returns the result of the call', async () => {
    await expect(runAbortable(async () => 7, new AbortController().signal)).resolves.toBe(7);
  });

  it('does not start the call when the signal is already aborted', async () => {
    const controller = new AbortController();
    const call = jest.fn(neverSettle);
    controller.abort();

    await expect(runAbortable(call, controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
    expect(call).not.toHaveBeenCalled();
  });

  it('rejects after an abort when the call never settles', async () => {
    const controller = new AbortController();
    const result = runAbortable(neverSettle, controller.signal);
    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('lets an aborted call settle within timeoutMs', async () => {
    const controller = new AbortController();
    const call = (): Promise<string> => new Promise((resolve) => setTimeout(resolve, 1, 'cleaned up'));
    const result = runAbortable(call, controller.signal, 60_000);
    controller.abort();

    await expect(result).resolves.toBe('cleaned up');
  });
});
