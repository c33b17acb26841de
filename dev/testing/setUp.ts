import { afterAll, afterEach } from 'vitest';
import { putPhonesAway } from './device';
import { startTestServer, stopTestServer } from './testServer';

await startTestServer();
afterEach(putPhonesAway);
afterAll(stopTestServer);
