// How a critical issue reaches a manager's notifications. The messages themselves come by sync.

export interface PushMessage {
  id: string;
  issueId: string;
  title: string;
  body: string;
}

export type OpenHandler = (opened: { issueId: string }) => void;

export interface PushChannel {
  /** Asks for permission. Resolves with this device's token, or null if it is denied. */
  register(): Promise<string | null>;
  /** Hears of each tap on a notification. Returns the function that stops listening. */
  onOpen(handler: OpenHandler): () => void;
  /** Shows the system's notification, where that is permitted. */
  raise(message: PushMessage): Promise<void>;
}
