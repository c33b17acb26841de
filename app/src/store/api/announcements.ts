import type {
  Announcement,
  AnnouncementDetails,
  NewAnnouncement,
  UnreadAnnouncements,
} from '@tikir/core/contract/announcements';
import type { List } from '@tikir/core/contract/common';
import {
  api,
  BY_CURSOR,
  creating,
  EVERY_READ,
  reading,
  READS_OF_INBOX,
  writing,
  type Creation,
} from './api';

export const {
  useAnnouncementsInfiniteQuery,
  useUnreadAnnouncementsQuery,
  useAnnouncementQuery,
  usePostAnnouncementMutation,
  useWithdrawAnnouncementMutation,
  useMarkAnnouncementReadMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    announcements: build.infiniteQuery<List<Announcement>, void, string | null>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/announcements', params: { cursor: pageParam } }),
      providesTags: EVERY_READ,
    }),
    unreadAnnouncements: build.query<UnreadAnnouncements, void>({
      query: () => ({ url: '/announcements/unread' }),
      providesTags: READS_OF_INBOX,
    }),
    announcement: build.query<AnnouncementDetails, string>(
      reading((id) => ({ url: `/announcements/${id}` })),
    ),
    postAnnouncement: build.mutation<AnnouncementDetails, Creation<NewAnnouncement>>(
      creating('/announcements'),
    ),
    withdrawAnnouncement: build.mutation<Announcement, string>(
      writing((id) => ({ method: 'DELETE', url: `/announcements/${id}` })),
    ),
    markAnnouncementRead: build.mutation<AnnouncementDetails, string>({
      query: (id) => ({ method: 'POST', url: `/announcements/${id}/read` }),
      // Each refresh tries a failed mark again, so a failure must not cause a refresh.
      invalidatesTags: (marked) => (marked ? EVERY_READ : []),
    }),
  }),
});
