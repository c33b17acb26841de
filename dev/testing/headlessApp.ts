import { restore, saveCopies } from '@tikir/app/src/store/copies/copies';
import { refreshEverything } from '@tikir/app/src/store/copies/refresh';
import { enqueue } from '@tikir/app/src/store/queue/enqueue';
import { selectAgenda, selectMembership } from '@tikir/app/src/store/state/selectors';
import { vi } from 'vitest';
import { createTestDevice } from './device';

/** One run of the app, without its screens. */
export async function run(phone) {
  const { dispatch, getState } = phone.boot().store;
  await dispatch(restore());
  return {
    dispatch,
    select: (selector) => selector(getState()),
    act: ({ id, title }, kind, note = null, value = null) =>
      dispatch(
        enqueue(selectMembership(getState()).member, { kind, instanceId: id, title, note, value }),
      ),
  };
}

export async function phoneOf(person, options = {}) {
  const phone = await createTestDevice({ as: person, ...options });
  const app = await run(phone);
  await app.dispatch(refreshEverything());
  await vi.waitUntil(() => app.select(selectAgenda), 10_000);
  await app.dispatch(saveCopies());
  return { phone, app };
}

export const historyOf = async (person, { id }) =>
  (await person.get(`/instances/${id}`)).history.map(({ kind, note }) => [kind, note]);
