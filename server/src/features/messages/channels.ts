import type { Member } from '@tikir/core/contract/members';
import type { Channel, Delivery } from '@tikir/core/contract/reminders';
import type { Services } from '../../context/services';

/** Why a channel can't carry messages to this person, or null if it can. */
export function whyClosed(
  services: Services,
  channel: Channel,
  reader: Pick<Member, 'pushEnabled' | 'telegramChatId'>,
): Delivery['reason'] {
  if (!services[channel]) return 'not_configured';
  if (channel === 'push') return reader.pushEnabled ? null : 'turned_off';
  return reader.telegramChatId ? null : 'not_linked';
}
