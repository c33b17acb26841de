import type { Announcement } from '@tikir/core/contract/announcements';
import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

/** A deactivated person can no longer read it, so they count only if they already have. */
export const IS_COUNTED = sql<boolean>`(members.active or announcement_recipients.read_at is not null)`;

const AUDIENCE = sql`
  announcement_recipients join members on members.id = member_id
  where announcement_id = announcements.id and ${IS_COUNTED}`;

type Joined = Tables & {
  author: Nullable<Tables['members']>;
  own: Nullable<Tables['announcementRecipients']>;
};

type Announcements = SelectQueryBuilder<Joined, 'announcements' | 'author' | 'own', Announcement>;

export function selectEvenWithdrawn(db: Database, { member, workspace }: Caller): Announcements {
  return db
    .selectFrom('announcements')
    .leftJoin('members as author', 'author.id', 'announcements.createdBy')
    .leftJoin('announcementRecipients as own', (join) =>
      join.onRef('own.announcementId', '=', 'announcements.id').on('own.memberId', '=', member.id),
    )
    .selectAll('announcements')
    .select([
      'author.displayName as createdByName',
      'own.readAt',
      sql<boolean>`own.member_id is not null and own.read_at is null`.as('unread'),
    ])
    .$if(member.role === 'manager', (query) =>
      query.select([
        sql<number>`(select count(read_at) from ${AUDIENCE})`.as('readCount'),
        sql<number>`(select count(*) from ${AUDIENCE})`.as('audienceCount'),
      ]),
    )
    .where('announcements.workspaceId', '=', workspace.id)
    .orderBy('announcements.sequence', 'desc');
}

/** The workspace's announcements as the caller may see them, newest first. */
export function selectAnnouncements(db: Database, caller: Caller): Announcements {
  return selectEvenWithdrawn(db, caller).where('announcements.withdrawnAt', 'is', null);
}
