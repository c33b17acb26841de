import type { ScreenTable } from '../screenTable';
import { EditPersonScreen } from './EditPersonScreen';
import { NewPersonScreen } from './NewPersonScreen';
import { PersonScreen } from './PersonScreen';

export type TeamRoutes = {
  NewPerson: undefined;
  Person: { id: string };
  EditPerson: { id: string };
};

export const teamScreens: ScreenTable<TeamRoutes> = {
  NewPerson: {
    component: NewPersonScreen,
    title: 'team.add',
    path: 'team/new',
    managersOnly: true,
  },
  Person: { component: PersonScreen, title: 'common.person', path: 'team/:id', managersOnly: true },
  EditPerson: {
    component: EditPersonScreen,
    title: 'team.edit',
    path: 'team/:id/edit',
    managersOnly: true,
  },
};
