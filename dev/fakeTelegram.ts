import Fastify from 'fastify';

export interface BotCall {
  method: string;
  body: Record<string, unknown>;
  /** The `message_id` that a `sendMessage` was answered with. */
  messageId: number;
  receivedAtMs: number;
}

/** An HTTP status to fail with, or never to answer. */
type Trouble = 400 | 403 | 429 | 500 | 'hang';

export interface FakeTelegram {
  apiRoot: string;
  /** The calls that succeeded. */
  calls: BotCall[];
  /** The calls that met trouble. */
  failedCalls: BotCall[];
  /** Trouble for every message to a chat, by chat id. */
  troubles: Map<number, Trouble>;
  reset(): void;
  close(): Promise<void>;
}

const FAILURES = {
  400: { description: 'Bad Request: chat not found' },
  403: { description: 'Forbidden: bot was blocked by the user' },
  429: { description: 'Too Many Requests: retry after 30', parameters: { retry_after: 30 } },
  500: { description: 'Internal Server Error' },
};

/** A stand-in for the Bot API, which the real client calls over HTTP. */
export async function startFakeTelegram(): Promise<FakeTelegram> {
  const server = Fastify({ forceCloseConnections: true });
  const calls: BotCall[] = [];
  const failedCalls: BotCall[] = [];
  const troubles = new Map<number, Trouble>();

  server.post<{ Params: { method: string }; Body: BotCall['body'] }>(
    '/:bot/:method',
    ({ params, body }, reply) => {
      const call = {
        method: params.method,
        body,
        messageId: calls.length + 1,
        receivedAtMs: Date.now(),
      };
      const trouble = troubles.get(Number(body.chat_id));
      (trouble ? failedCalls : calls).push(call);
      if (trouble === 'hang') return reply;
      if (trouble)
        return reply.status(trouble).send({ ok: false, error_code: trouble, ...FAILURES[trouble] });

      const message = {
        message_id: call.messageId,
        chat: { id: body.chat_id, type: 'private' },
        text: body.text,
      };
      return reply.send({ ok: true, result: call.method === 'sendMessage' ? message : true });
    },
  );

  return {
    apiRoot: await server.listen({ host: '127.0.0.1', port: 0 }),
    calls,
    failedCalls,
    troubles,
    reset: () => {
      calls.length = 0;
      failedCalls.length = 0;
      troubles.clear();
    },
    close: () => server.close(),
  };
}
