import type { List } from '@tikir/core/contract/common';
import type { Member } from '@tikir/core/contract/members';
import type { PushSetting } from '@tikir/core/contract/messages';
import type {
  DeliveryLogEntry,
  DeliveryLogQuery,
  Reach,
  RemindNow,
} from '@tikir/core/contract/reminders';
import { api, reading, writing } from './api';

export const {
  useReachQuery,
  useDeliveryLogQuery,
  useRemindNowMutation,
  useSendTestReminderMutation,
  useSetPushMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    reach: build.query<List<Reach>, void>(reading(() => ({ url: '/reminders/reach' }))),
    deliveryLog: build.query<List<DeliveryLogEntry>, DeliveryLogQuery>(
      reading((params) => ({ url: '/reminders/log', params, allPages: true })),
    ),
    remindNow: build.mutation<object, RemindNow>(
      writing((body) => ({ method: 'POST', url: '/reminders/now', body })),
    ),
    sendTestReminder: build.mutation<object, void>(
      writing(() => ({ method: 'POST', url: '/reminders/test' })),
    ),
    setPush: build.mutation<Member, PushSetting>(
      writing((body) => ({ method: 'PUT', url: '/push/setting', body })),
    ),
  }),
});
