import type { Device } from '@tikir/app/src/services/device/device';
import { systemAlerts as noAlerts } from '@tikir/app/src/services/device/systemAlerts.web';
import { api } from '@tikir/app/src/store/api/api';
import { createStore } from '@tikir/app/src/store/createStore';
import { addMinutes } from '@tikir/core/calendar/instants';
import { fakeProviders } from '../app/fakeProviders';
import { serverUrl, trueTime, type Person } from './cafe';
import { startNetwork } from './network';

export interface DeviceOptions extends Partial<Device> {
  /** Who is signed in already. */
  as?: Person;
  /** How many minutes the phone's clock is ahead. */
  clockErrorMin?: number;
}

const never = new Promise<never>(() => {});
const inUse: (() => void)[] = [];

/** A disk, and the storage through which one run of the app reaches it until that run is killed. */
function createDisk() {
  const disk = {
    items: new Map<string, string>(),
    isFull: false,
    /** The keys whose reads fail. */
    unreadable: new Set<string>(),
    timesListed: 0,
  };
  const storageFor = (run: { isAlive: boolean }) => ({
    getAllKeys: async () => {
      disk.timesListed += 1;
      return run.isAlive ? [...disk.items.keys()] : never;
    },
    getItem: async (key: string) => {
      if (disk.items.has(key) && disk.unreadable.has(key)) throw new Error(`Could not read ${key}`);
      return run.isAlive ? (disk.items.get(key) ?? null) : never;
    },
    removeItem: async (key: string) => (run.isAlive ? void disk.items.delete(key) : never),
    setItem: async (key: string, value: string) => {
      if (disk.isFull) throw new Error('No space left');
      return run.isAlive ? void disk.items.set(key, value) : never;
    },
  });
  return Object.assign(disk, { storageFor });
}

/** A phone with a disk, a clock and a network that a test can upset. */
export async function createTestDevice({ as, clockErrorMin = 0, ...given }: DeviceOptions = {}) {
  const network = await startNetwork(serverUrl());
  const storage = createDisk();
  const secrets = createDisk();
  const runs: { isAlive: boolean }[] = [];
  if (as)
    secrets.items.set(
      'tikir.signIn',
      JSON.stringify({ token: as.token, userId: (await as.get('/me')).userId }),
    );

  /** Starts one more run of the app. Two at once, given `isStorageShared`, are two browser tabs. */
  const boot = () => {
    const run = { isAlive: true };
    runs.push(run);
    const device: Device = {
      serverUrl: network.url,
      language: 'en',
      now: () => addMinutes(trueTime.now(), clockErrorMin),
      pollMs: 7000,
      storage: storage.storageFor(run),
      isStorageShared: false,
      secrets: secrets.storageFor(run),
      alerts: noAlerts,
      sharePdf: async () => {},
      providers: fakeProviders,
      pushToken: async () => null,
      ...given,
    };
    const store = createStore(device);
    // Or the cache's timers would keep the test process waiting.
    inUse.push(() => store.dispatch(api.util.resetApiState()));
    return { device, store };
  };
  /** Stops every run at its next touch of the disk. */
  const kill = () => runs.forEach((run) => (run.isAlive = false));

  inUse.push(kill, network.close);
  return { network, storage, secrets, boot, kill };
}

export async function putPhonesAway() {
  for (const stop of inUse.splice(0)) await stop();
}
