import type { BranchAddition, BranchPerson } from '@tikir/core/contract/branches';
import type { List } from '@tikir/core/contract/common';
import type { Member } from '@tikir/core/contract/members';
import { api, creating, reading, type Creation } from './api';

export const { useBranchPeopleQuery, useAddFromBranchMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    branchPeople: build.query<List<BranchPerson>, void>(
      reading(() => ({ url: '/branches/people' })),
    ),
    addFromBranch: build.mutation<Member, Creation<BranchAddition>>(creating('/branches/people')),
  }),
});
