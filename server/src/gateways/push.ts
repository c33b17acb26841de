/** What a notification's buttons need in order to act on the right tasks. */
export interface PushData {
  kind: string;
  messageId: string;
  workspaceId: string;
  instanceIds: string[];
}

/** A way to reach phones while the app is closed. A call that rejects counts as failed. */
export interface PushGateway {
  register(memberId: string, deviceToken: string): Promise<void>;
  unregister(memberId: string, deviceToken: string): Promise<void>;
  send(memberId: string, title: string, body: string, data?: PushData): Promise<void>;
}
