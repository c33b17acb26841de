import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Returns the compiled entry's path. A run starts dozens of servers, and each would compile itself. */
export async function compileChildServer(): Promise<string> {
  const outfile = `${ROOT}.cache/childServer.js`;
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['dev/faults/childServer.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@tikir/core': './core/src', '@tikir/server': './server/src' },
  });
  return outfile;
}
