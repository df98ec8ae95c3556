import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { RequestError, toRequestError } from './errors';

export type HttpRequest = AxiosRequestConfig & { signal?: AbortSignal };

/**
 * Rejects with a `RequestError`. It does not use the `timeout` option of axios, because Android
 * reports that timeout as a network error, and Node does not apply it to a slow download.
 */
export async function sendWithTimeout<Reply>(
  { signal, ...request }: HttpRequest,
  timeoutMs: number,
): Promise<AxiosResponse<Reply>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  try {
    return await axios.request<Reply>({ ...request, signal: controller.signal });
  } catch (error) {
    const isTimeout = controller.signal.aborted && !signal?.aborted;
    throw isTimeout
      ? new RequestError('timeout', `No reply in ${timeoutMs} ms`)
      : toRequestError(error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
