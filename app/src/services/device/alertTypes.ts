import type { Instant } from '@tikir/core/calendar/instants';
import type { AlertSubject, MessageText } from '@tikir/core/contract/messages';
import type { Translate } from '@tikir/core/text/translate';

export type AlertPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface LocalAlert extends MessageText {
  id: string;
  /** By the phone's own clock. */
  at: Instant;
  subject: AlertSubject;
}

/** What a person did with a notification, the phone's own or a pushed one. */
export interface AlertAnswer {
  /** The same each time the system reports this answer. */
  id: string;
  button: 'open' | 'done' | 'note' | 'snooze';
  typed: string;
  /** The notification's text. For one task, that is its title. */
  body: string;
  subject: AlertSubject;
}

export interface Scheduling {
  /** The moment from which the plan runs, on the phone's clock. */
  plannedFrom: Instant;
  /** What the phone's clock reads, which may be a minute or two off that. */
  phoneNow: Instant;
  /** Sets even unchanged alerts again, because Android drops or loosens alarms without saying so. */
  afresh: boolean;
}

export interface SystemAlerts {
  permission(): Promise<AlertPermission>;
  ask(): Promise<AlertPermission>;
  /** Names the channel and the buttons in the reader's language. */
  prepare(t: Translate): Promise<void>;
  /** Makes these the coming alerts. */
  schedule(alerts: LocalAlert[], how: Scheduling): Promise<void>;
  ringTest(text: MessageText): Promise<void>;
  /** Takes back the shown and waiting reminders whose tasks are all among these. */
  withdrawAbout(instanceIds: Set<string>): Promise<void>;
  /** Removes every waiting and shown notification. */
  clear(): Promise<void>;
  /**
   * Reports the answer that opened the app, then each later one. An answer for which the listener
   * returns false is kept for the next listener. Returns a function that stops listening.
   */
  onAnswer(listener: (answer: AlertAnswer) => boolean): () => void;
}
