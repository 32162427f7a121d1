import type { ServerEvent } from '@eloba/contract/socket-events';
import { httpClient, REQUEST_TIMEOUT_MS } from '../api/http-client';
import { realtime } from '../realtime/realtime';

interface ProcessingSource<State> {
  /** The route that returns the current state. */
  url: string;
  /** The event that announces a change, and the test for its subject. */
  event: ServerEvent<State>;
  matches(state: State): boolean;
  signal?: AbortSignal;
}

/** Returns the state once it is settled or announced, or undefined after the timeout. */
async function waitForNextState<State extends { status: string }>(source: ProcessingSource<State>) {
  let stopWaiting = () => {};
  // Subscribing before the request leaves no gap in which the event could be missed.
  const eventState = new Promise<State | undefined>((resolve) => {
    const timer = setTimeout(() => resolve(undefined), REQUEST_TIMEOUT_MS);
    const unsubscribe = realtime.subscribe(source.event, (state) => {
      if (source.matches(state)) resolve(state);
    });
    stopWaiting = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  });
  try {
    const { data } = await httpClient.get<State>(source.url, { signal: source.signal });
    return data.status === 'processing' ? await eventState : data;
  } finally {
    stopWaiting();
  }
}

/** Returns the state of a media file or post once its status has left `processing`. */
export async function waitForProcessing<State extends { status: string }>(
  source: ProcessingSource<State>,
): Promise<State> {
  let state: State | undefined;
  while (!state || state.status === 'processing') state = await waitForNextState(source);
  return state;
}
