import type { ScreenTable } from '../screenTable';
import { NotesScreen } from './NotesScreen';

export type NoteRoutes = { Notes: undefined };

export const noteScreens: ScreenTable<NoteRoutes> = {
  Notes: { component: NotesScreen, title: 'notes.notes', path: 'notes' },
};
