const { pathToFileURL } = require('node:url');

/** Jest's global set-up: one real server for each worker. */
module.exports = async ({ maxWorkers }) => {
  const { tsImport } = await import('tsx/esm/api');
  const { spawnScratchServer } = await tsImport(
    '../serverProcess.ts',
    pathToFileURL(module.filename).href,
  );
  const starting = Array.from({ length: maxWorkers }, () => spawnScratchServer());
  globalThis.testServers = await Promise.all(starting);
  process.env.TEST_SERVER_URLS = globalThis.testServers.map(({ url }) => url).join(' ');
};
