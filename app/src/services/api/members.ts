import type { List } from '@tikir/core/contract/common';
import type { Member, MemberChanges, NewMember } from '@tikir/core/contract/members';
import { api, reading, writing } from './api';

export const { useMembersQuery, useAddMemberMutation, useChangeMemberMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      members: build.query<List<Member>, void>(reading(() => ({ url: '/members' }))),
      addMember: build.mutation<Member, NewMember>(
        writing((body) => ({ method: 'POST', url: '/members', body })),
      ),
      changeMember: build.mutation<Member, MemberChanges & { id: string }>(
        writing(({ id, ...body }) => ({ method: 'PATCH', url: `/members/${id}`, body })),
      ),
    }),
  });
