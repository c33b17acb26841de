import type { ScreenTable } from '../screenTable';
import { EditMemberScreen } from './EditMemberScreen';
import { MemberScreen } from './MemberScreen';
import { NewMemberScreen } from './NewMemberScreen';

export type MemberRoutes = {
  NewMember: undefined;
  Member: { id: string };
  EditMember: { id: string };
};

export const memberScreens: ScreenTable<MemberRoutes> = {
  NewMember: {
    component: NewMemberScreen,
    title: 'members.add',
    path: 'team/new',
    managersOnly: true,
  },
  Member: { component: MemberScreen, title: 'common.person', path: 'team/:id', managersOnly: true },
  EditMember: {
    component: EditMemberScreen,
    title: 'members.edit',
    path: 'team/:id/edit',
    managersOnly: true,
  },
};
