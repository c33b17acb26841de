import { builtIn } from '@tikir/app/src/services/device/builtIn';

declare global {
  /** Set by a browser test that waits for another person's change. */
  var testPollMs: number | undefined;
}

export const pollMs = globalThis.testPollMs ?? builtIn.pollMs;
