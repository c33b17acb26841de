import type { List } from '@tikir/core/contract/common';
import type { Member, MemberChanges, NewMember } from '@tikir/core/contract/members';
import { api, creating, reading, writing, type Creation } from './api';

/** Options for adding a member, which let another screen see the result. */
export const LAST_ADDED = { fixedCacheKey: 'last added member' };

export const { useMembersQuery, useAddMemberMutation, useChangeMemberMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      members: build.query<List<Member>, void>(reading(() => ({ url: '/members' }))),
      addMember: build.mutation<Member, Creation<NewMember>>(creating('/members')),
      changeMember: build.mutation<Member, MemberChanges & { id: string }>(
        writing(({ id, ...body }) => ({ method: 'PATCH', url: `/members/${id}`, body })),
      ),
    }),
  });
