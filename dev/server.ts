import { runUntilSignalled } from '@tikir/server/jobs/runUntilSignalled';
import { startFromEnvironment } from './startFromEnvironment';

await runUntilSignalled(async () => (await startFromEnvironment('127.0.0.1')).stop);
