import type { Instant } from '@tikir/core/calendar/instants';
import type { Provider, ProviderSignIn } from '@tikir/core/contract/accounts';
import type { PdfDocument } from '@tikir/core/documents/a4Document';
import type { Language } from '@tikir/core/languages';
import type { SystemAlerts } from './alertTypes';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Storage extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
}

/** The ways to sign in that this build offers. Each resolves to null if the person backs out. */
export type ProviderFlows = Partial<Record<Provider, () => Promise<ProviderSignIn | null>>>;

/** What the app needs from outside itself. An entry point hands it in. */
export interface Device {
  serverUrl: string;
  privacyPolicyUrl?: string;
  /** The language of the phone's own settings. */
  language: Language;
  /** The phone's own clock, right or wrong. */
  now(): Instant;
  /** How long the app waits between askings for what others have changed. */
  pollMs: number;
  storage: Storage;
  /** Whether other running copies of the app write to `storage` too, as a browser's tabs do. */
  isStorageShared: boolean;
  secrets: KeyValueStore;
  alerts: SystemAlerts;
  sharePdf(pdf: PdfDocument): Promise<void>;
  providers: ProviderFlows;
  /** The token by which a push gateway reaches this phone, or null if it has none. */
  pushToken(): Promise<string | null>;
}
