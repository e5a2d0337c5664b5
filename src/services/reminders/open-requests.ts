/** Where a tapped notification leads. */
export type OpenRequest = { type: 'quickLog'; nutrientId: string } | { type: 'app' };

export type OpenRequestListener = (request: OpenRequest) => void;

export interface OpenRequestChannel {
  publish(request: OpenRequest): void;
  subscribe(listener: OpenRequestListener): () => void;
  clear(): void;
}

/** Has one subscriber, and buffers the latest request while it has none. */
export function createOpenRequestChannel(): OpenRequestChannel {
  let subscriber: OpenRequestListener | null = null;
  let bufferedRequest: OpenRequest | null = null;

  function publish(request: OpenRequest): void {
    bufferedRequest = subscriber ? null : request;
    subscriber?.(request);
  }

  return {
    publish,
    subscribe(listener) {
      subscriber = listener;
      if (bufferedRequest) publish(bufferedRequest);
      return () => {
        if (subscriber === listener) subscriber = null;
      };
    },
    clear() {
      bufferedRequest = null;
    },
  };
}
