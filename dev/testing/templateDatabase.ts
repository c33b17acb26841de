import { migrate } from '@tikir/server/db/migrate';
import type { TestProject } from 'vitest/node';
import { createDatabaseIfMissing, dropDatabase, scratchDatabaseUrl } from '../databases';

/** Vitest's global set-up: migrates one database, which each test file then clones. */
export default async function setUp(project: TestProject) {
  const url = scratchDatabaseUrl();
  await createDatabaseIfMissing(url);
  await migrate(url);
  project.provide('templateUrl', url);
  return () => dropDatabase(url);
}
