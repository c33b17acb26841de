import type { TextKey } from '@tikir/core/text/translate';
import type { ComponentType } from 'react';

export interface ScreenEntry<Params = never> {
  /** It gets the route's params as its props. */
  component: ComponentType<Params>;
  title: TextKey;
  /** Its address in a browser, under `/app`. Params not named here go in the query, as text. */
  path: string;
  managersOnly?: boolean;
}

/** One area's screens. The navigator, the headers and the addresses are all made from these. */
export type ScreenTable<Routes> = {
  [Name in keyof Routes]: ScreenEntry<NonNullable<Routes[Name]>>;
};
