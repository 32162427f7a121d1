export interface PushMessage {
  title: string;
  body: string;
  /** The app route that the push opens. */
  path: string;
}

/** Delivers pushes to device tokens. Eloba ships no implementation; an operator hands one in. */
export interface PushSender {
  send(tokens: string[], message: PushMessage): Promise<void>;
}
