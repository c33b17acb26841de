import { minutesBetween, type Instant } from '../calendar/instants';
import type { Delivery, DeliveryLogEntry } from '../contract/reminders';
import type { TextKey, Translate } from '../text/translate';

/** The sweep runs each minute, so anything within two is on time. */
const LATE_AFTER_MIN = 2;

export interface DeliveryLine {
  channel: string;
  words: string;
  verdict: 'good' | 'bad' | 'neither';
}

/** The phrases that speak of the person, and what each becomes when they read their own log. */
const TO_ONESELF: Partial<Record<TextKey, TextKey>> = {
  'deliveryLog.phone': 'deliveryLog.yourPhone',
  'deliveryLog.setOnPhone': 'deliveryLog.setOnYourPhone',
  'deliveryLog.notSetOnPhone': 'deliveryLog.notSetOnYourPhone',
  'deliveryLog.turned_off': 'deliveryLog.youTurnedOff',
  'deliveryLog.away': 'deliveryLog.youWereAway',
  'deliveryLog.deactivated': 'deliveryLog.youWereDeactivated',
  'deliveryLog.clocked_out': 'deliveryLog.youClockedOut',
  'deliveryLog.blocked': 'deliveryLog.youBlocked',
};

/** What became of one reminder on each channel, in plain words. `when` writes an instant. */
export function explainDelivery(
  translate: Translate,
  entry: DeliveryLogEntry,
  when: (instant: Instant) => string,
  readerId?: string,
): DeliveryLine[] {
  const t: Translate = (key, values) =>
    translate(entry.memberId === readerId ? (TO_ONESELF[key] ?? key) : key, values);
  if (entry.silence) {
    return [
      {
        channel: t('deliveryLog.notReminded'),
        words: t(`deliveryLog.${entry.silence}`),
        verdict: 'neither',
      },
    ];
  }

  const sent = (at: Instant): string =>
    t(
      minutesBetween(entry.dueAt, at) > LATE_AFTER_MIN
        ? 'deliveryLog.sentLate'
        : 'deliveryLog.sent',
      { time: when(at) },
    );

  const outcome = ({ state, reason: why, sentAt }: Delivery): Omit<DeliveryLine, 'channel'> => {
    if (sentAt) return { words: sent(sentAt), verdict: 'good' };
    if (!why) return { words: t('deliveryLog.waiting'), verdict: 'neither' };
    const reason = t(`deliveryLog.${why}`);
    if (state === 'skipped')
      return { words: t('deliveryLog.skipped', { reason }), verdict: 'neither' };
    return {
      words: t(state === 'failed' ? 'deliveryLog.failed' : 'deliveryLog.retrying', { reason }),
      verdict: 'bad',
    };
  };

  const opened = entry.readAt
    ? t('deliveryLog.opened', { time: when(entry.readAt) })
    : t('deliveryLog.notOpened');
  const whyNotOnPhone = entry.alertsOff ? 'deliveryLog.turned_off' : 'deliveryLog.notSetOnPhone';
  const phone: DeliveryLine = {
    channel: t('deliveryLog.phone'),
    words: t(entry.setOnPhone ? 'deliveryLog.setOnPhone' : whyNotOnPhone),
    verdict: entry.setOnPhone ? 'good' : 'neither',
  };
  return [
    {
      channel: t('deliveryLog.inbox'),
      words: `${sent(entry.createdAt)}; ${opened}`,
      verdict: 'good',
    },
    // A phone tells the server only of the reminders that it has planned.
    ...(entry.kind === 'reminder' ? [phone] : []),
    ...entry.deliveries.map((delivery) => ({
      channel: t(`deliveryLog.${delivery.channel}`),
      ...outcome(delivery),
    })),
  ];
}
