import type { List } from '@tikir/core/contract/common';
import type { Instance, InstanceDetail, InstanceQuery } from '@tikir/core/contract/instances';
import { api, readingActions } from './api';

export const { useTeamTodayQuery, useInstancesQuery, useInstanceQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    teamToday: build.query<List<Instance>, void>(
      readingActions(() => ({ url: '/tasks/today', allPages: true })),
    ),
    instances: build.query<List<Instance>, InstanceQuery>(
      readingActions((params) => ({ url: '/instances', params, allPages: true })),
    ),
    instance: build.query<InstanceDetail, string>(
      readingActions((id) => ({ url: `/instances/${encodeURIComponent(id)}` })),
    ),
  }),
});
