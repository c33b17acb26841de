import { minutesBetween, type Instant } from '../calendar/instants';
import type { Delivery, DeliveryLogEntry } from '../contract/reminders';
import type { Translate } from '../text/translate';

/** The sweep runs each minute, so anything within two is on time. */
const LATE_AFTER_MIN = 2;

export interface DeliveryLine {
  channel: string;
  words: string;
  verdict: 'good' | 'bad' | 'neither';
}

/** What became of one reminder on each channel, in plain words. `when` writes an instant. */
export function explainDelivery(
  t: Translate,
  entry: DeliveryLogEntry,
  when: (instant: Instant) => string,
): DeliveryLine[] {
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
  return [
    {
      channel: t('deliveryLog.inbox'),
      words: `${sent(entry.createdAt)}; ${opened}`,
      verdict: 'good',
    },
    {
      channel: t('deliveryLog.phone'),
      words: t(entry.setOnPhone ? 'deliveryLog.setOnPhone' : 'deliveryLog.notSetOnPhone'),
      verdict: entry.setOnPhone ? 'good' : 'neither',
    },
    ...entry.deliveries.map((delivery) => ({
      channel: t(`deliveryLog.${delivery.channel}`),
      ...outcome(delivery),
    })),
  ];
}
