import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { List } from '@tikir/core/contract/common';
import type { AppDispatch } from '../state/types';
import { callServer, type Call, type CallError, type CallResult } from './callServer';

interface Request extends Call {
  /** Follows a list's cursor to its end. */
  allPages?: boolean;
  /** Announces `changeSaved` if it succeeds. */
  savesChange?: boolean;
}

async function readAllPages(
  dispatch: AppDispatch,
  call: Call,
  cursor?: string,
): Promise<CallResult<List<unknown>>> {
  const page = await dispatch(
    callServer<List<unknown>>({ ...call, params: { ...call.params, cursor } }),
  );
  if (!page.data?.next) return page;
  const rest = await readAllPages(dispatch, call, page.data.next);
  return rest.error
    ? rest
    : { data: { items: page.data.items.concat(rest.data.items), next: null } };
}

export const changeSaved = createAction('changeSaved');

const baseQuery: BaseQueryFn<Request, unknown, CallError> = async (request, store) => {
  const dispatch: AppDispatch = store.dispatch;
  if (request.allPages) return readAllPages(dispatch, request);
  const result = await dispatch(callServer(request));
  if (request.savesChange && !result.error) dispatch(changeSaved());
  return result;
};

/** Each resource's file adds its endpoints to this. Its cache is emptied when the workspace changes. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Read'],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

interface Tag {
  type: 'Read';
  id?: 'actions' | 'inbox';
}

export const EVERY_READ: Tag[] = [{ type: 'Read' }];
export const READS_OF_ACTIONS: Tag[] = [{ type: 'Read', id: 'actions' }];
export const READS_OF_INBOX: Tag[] = [{ type: 'Read', id: 'inbox' }];

/** The `infiniteQueryOptions` of a list that is read a page at a time. */
export const BY_CURSOR = {
  initialPageParam: null,
  getNextPageParam: (page: List<unknown>): string | null => page.next,
};

type Query<Input> = (input: Input) => Request;

/** A query that is read again after any form is saved. */
export function reading<Input>(query: Query<Input>): { query: Query<Input>; providesTags: Tag[] } {
  return { query, providesTags: EVERY_READ };
}

/** A query that is also read again after each tick or other action: this phone's, or by the news anyone's. */
export function readingActions<Input>(query: Query<Input>): {
  query: Query<Input>;
  providesTags: Tag[];
} {
  return { query, providesTags: READS_OF_ACTIONS };
}

/** A mutation. Saves are rare, so each simply refreshes all that is on screen or stored. */
export function writing<Input>(query: Query<Input>): {
  query: Query<Input>;
  invalidatesTags: Tag[];
} {
  return {
    query: (input) => ({ ...query(input), savesChange: true }),
    invalidatesTags: EVERY_READ,
  };
}

/** What a form sends to create something. */
export type Creation<Input> = Input & { actionId: string };

/** A mutation that makes one thing, however often it is sent with the same action id. */
export function creating<Input>(url: string): ReturnType<typeof writing<Creation<Input>>> {
  return writing(({ actionId, ...body }) => ({ method: 'POST', url, body, actionId }));
}
