import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIMITS } from '@tikir/core/limits';
import { cafeWithTask } from '@tikir/dev/testing/cafe';
import { createTestDevice } from '@tikir/dev/testing/device';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { signOut } from '../../store/accounts/signOut';
import { restore, saveCopies } from '../../store/copies/copies';
import { agendaRead } from '../../store/state/agendas';
import { storage } from './storage';

const LONGEST_NOTE = 'ş'.repeat(LIMITS.noteLength);

// The library's own mock, with the limit that Android puts on one entry.
const readEntry = AsyncStorage.getItem.getMockImplementation();
AsyncStorage.getItem.mockImplementation(async (key) => {
  const entry = await readEntry(key);
  if (Platform.OS === 'android' && Buffer.byteLength(entry ?? '') > 2 * 1024 * 1024)
    throw new Error('Row too big to fit into CursorWindow');
  return entry;
});

async function launch(phone) {
  const { store } = phone.boot();
  await store.dispatch(restore());
  return store;
}

/** A phone whose person has as many tasks as a workspace may, each with the longest texts. */
async function phoneAtTheLimits() {
  const { deniz } = await cafeWithTask();
  const agenda = await deniz.get('/agenda');
  const tasks = Array.from({ length: LIMITS.tasks }, (_, index) => ({
    ...agenda.tasks[0],
    id: `task-${index}`,
    note: LONGEST_NOTE,
    recentNotes: [LONGEST_NOTE, LONGEST_NOTE, LONGEST_NOTE],
  }));
  const phone = await createTestDevice({ as: deniz, storage });
  const store = await launch(phone);
  store.dispatch(agendaRead({ ...agenda, tasks }));
  await store.dispatch(saveCopies());
  return { phone, store };
}

test('a list at the stated limits is there at the next launch', async () => {
  const { phone } = await phoneAtTheLimits();

  const [agenda] = Object.values((await launch(phone)).getState().agendas);

  expect(agenda.tasks.length).toBe(LIMITS.tasks);
});

test('signing out leaves no file of that person’s lists', async () => {
  const { store } = await phoneAtTheLimits();

  await store.dispatch(signOut());
  await store.dispatch(saveCopies());

  expect(new File(Paths.document, 'tikir.copy.agendas').exists).toBe(false);
});
