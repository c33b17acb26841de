import { once } from 'node:events';
import { Agent, createServer, request as forward } from 'node:http';
import { Client } from '../client/client';
import { untilClocksAgree } from './cafe';

export const TROUBLES = ['down', 'losesReply', 'serverError', 'wifiLogin'] as const;
export type Condition = 'fine' | 'holdsReply' | (typeof TROUBLES)[number];

/** What lies between one phone and the test's server, and can be made to misbehave. */
export async function startNetwork(serverUrl: string) {
  let conditionFor: (path: string, method: string) => Condition = () => 'fine';
  const heldReplies: (() => void)[] = [];

  const answers: Promise<unknown>[] = [];

  const agent = new Agent({ keepAlive: true });
  const proxy = createServer(async (request, reply) => {
    const condition = conditionFor(request.url, request.method);
    if (condition === 'down') return reply.destroy();
    if (condition === 'serverError') return reply.writeHead(502).end('Bad gateway');
    if (condition === 'wifiLogin')
      return reply
        .writeHead(200, { 'content-type': 'text/html' })
        .end('<h1>Welcome to our Wi-Fi</h1>');

    await untilClocksAgree();
    if (request.destroyed) return;
    const onward = forward(
      serverUrl + request.url,
      { method: request.method, headers: request.headers, agent },
      (answer) => {
        const pass = () => answer.pipe(reply.writeHead(answer.statusCode, answer.headers));
        if (condition === 'fine') return pass();
        if (condition === 'holdsReply') return heldReplies.push(pass);
        answer.resume();
        reply.destroy();
      },
    );
    answers.push(once(onward, 'response').catch(() => {}));
    request.on('error', () => onward.destroy());
    request.pipe(onward.on('error', () => reply.destroy()));
  });
  // As on the dev server, only the caller closes an idle connection.
  proxy.keepAliveTimeout = 0;
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${proxy.address().port}`;

  return {
    url,
    heldReplies,
    /** They have arrived once a call made after them has been answered. */
    async deliverHeldReplies() {
      for (const deliver of heldReplies.splice(0)) deliver();
      await new Client(url).get('/health');
    },
    /** Ends an outage once the calls begun during it have failed, as a new connection waits behind theirs. */
    async mend() {
      await once(forward(`${url}/health`, { agent: false }).end(), 'response').catch(() => {});
      conditionFor = () => 'fine';
    },
    /** One condition for every call, or a function that chooses one for each. */
    set(condition: Condition | typeof conditionFor) {
      conditionFor = typeof condition === 'string' ? () => condition : condition;
    },
    /** Waits for the calls that the server is still working on, so that none runs into the next test. */
    async close() {
      proxy.close();
      proxy.closeAllConnections();
      await Promise.all(answers);
      // An answer that nobody read would keep its socket, and so the test process, alive.
      agent.destroy();
    },
  };
}
