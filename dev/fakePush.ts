import type { PushData, PushGateway } from '@tikir/server/gateways/push';

export interface SentPush {
  memberId: string;
  title: string;
  body: string;
  data?: PushData;
}

export interface FakePush extends PushGateway {
  sent: SentPush[];
  registered: { memberId: string; deviceToken: string }[];
  /** How many of the next sends fail. */
  failuresLeft: number;
  reset(): void;
}

/** Records pushes instead of sending them. */
export function createFakePush(): FakePush {
  return {
    sent: [],
    registered: [],
    failuresLeft: 0,
    async register(memberId, deviceToken) {
      await this.unregister(memberId, deviceToken);
      this.registered.push({ memberId, deviceToken });
    },
    async unregister(memberId, deviceToken) {
      this.registered = this.registered.filter(
        (device) => device.memberId !== memberId || device.deviceToken !== deviceToken,
      );
    },
    async send(memberId, title, body, data) {
      if (this.failuresLeft > 0) {
        this.failuresLeft -= 1;
        throw new Error('The push service is down');
      }
      this.sent.push({ memberId, title, body, data });
    },
    reset() {
      Object.assign(this, { sent: [], registered: [], failuresLeft: 0 });
    },
  };
}
