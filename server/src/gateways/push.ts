import type { AlertSubject } from '@tikir/core/contract/messages';

/** An adapter passes this on as the notification's data. */
export interface PushData extends AlertSubject {
  messageId: string;
}

/** A way to reach phones while the app is closed. A call that rejects counts as failed. */
export interface PushGateway {
  register(memberId: string, deviceToken: string): Promise<void>;
  unregister(memberId: string, deviceToken: string): Promise<void>;
  send(memberId: string, title: string, body: string, data?: PushData): Promise<void>;
}
