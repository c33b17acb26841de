import { fork, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { JobName } from '@tikir/server/db/jobQueue';
import type { SentPush } from '../fakePush';
import type { FakeTelegram } from '../fakeTelegram';
import type { DevServerOptions } from '../startDevServer';
import { compileChildServer } from './compileChildServer';

const ENTRY = await compileChildServer();

// What a supervisor commonly allows a process for stopping.
const GRACE_MS = 30_000;
export const LONGEST_WAIT_MS = 90_000;
const ERROR_LEVEL = 50;

/** Shorter ones, for a test that would otherwise wait out a release's. */
export type Timeouts = Pick<DevServerOptions, 'timeouts' | 'telegramTimeoutSeconds'>;

/** A line of the child's log, or a message to its parent. */
export interface Report {
  msg: string;
  level?: number;
  job?: JobName;
  laneIds?: string[];
  push?: SentPush;
  url?: string;
}

/** A server with its background jobs, in a child process. It loads at once, and waits for `start`. */
export class ServerProcess {
  url = '';
  pushes: SentPush[] = [];
  readonly reports: Report[] = [];
  readonly telegram: FakeTelegram;
  private readonly child: ChildProcess;
  private readonly closed: Promise<unknown>;
  private readonly events = new EventEmitter();

  constructor(databaseUrl: string, telegram: FakeTelegram, timeouts: Timeouts) {
    this.telegram = telegram;
    this.child = fork(ENTRY, [JSON.stringify(timeouts)], {
      execArgv: [],
      env: { ...process.env, DATABASE_URL: databaseUrl, TELEGRAM_API_ROOT: telegram.apiRoot },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    this.closed = once(this.child, 'close');
    const note = (report: Report): void => {
      this.reports.push(report);
      if (report.push) this.pushes.push(report.push);
      this.events.emit(`${report.msg} ${report.job}`, report);
    };
    this.child.on('message', note);
    createInterface(this.child.stdout as Readable).on('line', (line) => note(JSON.parse(line)));
  }

  get isRunning(): boolean {
    return this.url !== '' && this.child.exitCode === null && !this.child.killed;
  }

  get loggedErrors(): Report[] {
    return this.reports.filter((report) => report.level === ERROR_LEVEL);
  }

  forgetSent(): void {
    this.pushes = [];
    this.telegram.reset();
  }

  /** Waits for the next such report. */
  async reported(msg: string, job?: JobName): Promise<Report> {
    const patience = sleep(LONGEST_WAIT_MS, undefined, { ref: false });
    const never = Promise.race([this.closed, patience]).then(() => {
      throw new Error(`The server ended or stalled before it reported "${msg}"`);
    });
    const [report] = await Promise.race([once(this.events, `${msg} ${job}`), never]);
    return report as Report;
  }

  async start(clockOffsetMs: number): Promise<void> {
    const [{ url = '' }] = await Promise.all([
      this.reported('listening'),
      this.reported('swept'),
      this.setClock(clockOffsetMs),
    ]);
    this.url = url;
  }

  /** Takes an offset from real time, so that clocks agree however late each server hears of it. */
  async setClock(offsetMs: number): Promise<void> {
    this.child.send(offsetMs);
    await this.reported('clock set');
  }

  /** Returns the exit code, or null if the process had to be killed. */
  async end(signal: 'SIGTERM' | 'SIGKILL'): Promise<number | null> {
    this.child.kill(signal);
    const lastResort = setTimeout(() => this.child.kill('SIGKILL'), GRACE_MS);
    await this.closed;
    clearTimeout(lastResort);
    return this.child.exitCode;
  }
}
