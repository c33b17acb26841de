import type { Day } from '@tikir/core/calendar/days';
import type { Announcement } from '@tikir/core/contract/announcements';
import { at } from '../client/controls';
import type { Person } from '../client/person';
import type { DemoCafe, DemoEvent } from './events';
import type { StaffName } from './tasks';

const ANNOUNCEMENTS: { daysAgo: number; body: string; readers: StaffName[] }[] = [
  {
    daysAgo: 11,
    body: 'The new aprons are in the back room. Take two each, and leave the old ones in the laundry bag.',
    readers: ['ece', 'deniz', 'zeynep', 'mert'],
  },
  {
    daysAgo: 5,
    body: 'We have changed our oat milk. The new one is not gluten-free, so please tell anyone who asks.\n\nThe allergen sheet by the till is up to date.',
    readers: ['deniz', 'zeynep', 'ece'],
  },
  {
    daysAgo: 1,
    body: 'Team breakfast next Sunday, an hour before we open. We will taste the new menu, and the simit is on me!',
    readers: ['mert', 'ece'],
  },
];

async function readNewest(person: Person): Promise<void> {
  const [newest]: Announcement[] = await person.list('/announcements');
  if (newest) await person.post(`/announcements/${newest.id}/read`);
}

export function announcementEvents({ owner, staff }: DemoCafe, days: Day[]): DemoEvent[] {
  return ANNOUNCEMENTS.flatMap(({ daysAgo, body, readers }) => {
    const day = days.at(-1 - daysAgo);
    return [
      { at: at(`${day} 10:15`), happen: () => owner.post('/announcements', { body }) },
      ...readers.map((name, place) => ({
        at: at(`${day} ${11 + place * 2}:${20 + place * 7}`),
        happen: () => readNewest(staff[name]),
      })),
    ];
  });
}
