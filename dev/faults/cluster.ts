import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { at } from '../client/controls';
import { createDatabaseIfMissing, dropDatabase, scratchDatabaseUrl } from '../databases';
import { startFakeTelegram } from '../fakeTelegram';
import { LONGEST_WAIT_MS, ServerProcess, type Timeouts } from './serverProcess';

// Setting a clock takes a moment, which must not leave it in the minute before.
const INTO_THE_MINUTE_MS = 500;

/** Server processes that share a new database and a clock. */
export class Cluster {
  readonly databaseUrl = scratchDatabaseUrl();
  readonly db = new pg.Client(this.databaseUrl);
  /** Those that have ended too. */
  readonly processes: ServerProcess[] = [];
  private clockOffsetMs = 0;
  private timeouts: Timeouts = {};

  static async open(time: string, timeouts: Timeouts = {}): Promise<Cluster> {
    const cluster = new Cluster();
    cluster.timeouts = timeouts;
    await createDatabaseIfMissing(cluster.databaseUrl);
    await cluster.db.connect();
    await cluster.setClocks(time);
    return cluster;
  }

  get running(): ServerProcess[] {
    return this.processes.filter((server) => server.isRunning);
  }

  async load(databaseUrl = this.databaseUrl): Promise<ServerProcess> {
    const server = new ServerProcess(databaseUrl, await startFakeTelegram(), this.timeouts);
    this.processes.push(server);
    return server;
  }

  async start(loading = this.load()): Promise<ServerProcess> {
    const server = await loading;
    await server.start(this.clockOffsetMs);
    return server;
  }

  /** Takes a time on Istanbul's wall clock. The clocks run on from there. */
  async setClocks(time: string): Promise<void> {
    this.clockOffsetMs = Date.parse(at(time)) + INTO_THE_MINUTE_MS - Date.now();
    await Promise.all(this.running.map((server) => server.setClock(this.clockOffsetMs)));
  }

  /** Sets the clocks, and waits until each server has queued what is due. */
  async sweepAt(time: string): Promise<void> {
    const sweeps = this.running.map((server) => server.reported('swept'));
    await Promise.all([...sweeps, this.setClocks(time)]);
  }

  /** Waits until the queue holds nothing but what dead processes left there. */
  async finishJobs(): Promise<void> {
    const deadline = Date.now() + LONGEST_WAIT_MS;
    const reports = this.running.flatMap((server) => server.reports);
    const laneIds = reports.flatMap((report) => report.laneIds ?? []);
    const unfinished =
      'select from graphile_worker.jobs where attempts = 0 or locked_by = any($1) limit 1';
    while ((await this.db.query(unfinished, [laneIds])).rowCount) {
      if (Date.now() > deadline) throw new Error('The jobs did not finish');
      await sleep(50);
    }
  }

  async workAt(time: string): Promise<void> {
    await this.sweepAt(time);
    await this.finishJobs();
  }

  async close(): Promise<void> {
    for (const server of this.processes) {
      await server.end('SIGKILL');
      await server.telegram.close();
    }
    await this.db.end();
    await dropDatabase(this.databaseUrl);
  }
}
