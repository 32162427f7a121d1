export interface PushMessage {
  title: string;
  body: string;
  /** The app route that the push opens. */
  path: string;
}

export interface PushService {
  /** Returns this device's push token, or null when the member declines notifications. */
  register(): Promise<string | null>;
  /** Returns a function that removes the listener. */
  onReceive(listener: (message: PushMessage) => void): () => void;
  /** Also reports the push that launched the app. Returns a function that removes the listener. */
  onOpen(listener: (message: PushMessage) => void): () => void;
}
