import type { ReactNode } from 'react';
import type { Loadable } from '../../hooks/loadable';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { Waiting } from './Waiting';

interface Props<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows its children once the data is there, and goes on showing them if a later refresh fails. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  useRefetchOnReturn(query.refetch);
  return query.currentData ? children(query.currentData) : <Waiting query={query} />;
}
