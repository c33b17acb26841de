import { draftTyped, draftUsed } from '../store/state/drafts';
import { useAppDispatch, useAppSelector } from './useStore';

export interface Draft {
  text: string;
  setText: (text: string) => void;
  discard: () => void;
}

/** Text that outlives its sheet and the app. An edit starts from `over`, and is dropped if that changes. */
export function useDraft(key: string, over: string | null = null): Draft {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(({ drafts }) => drafts.find((one) => one.key === key));
  const isStale = draft?.over !== undefined && draft.over !== over;
  return {
    text: draft && !isStale ? draft.text : (over ?? ''),
    setText: (text) => void dispatch(draftTyped({ key, text, over })),
    discard: () => void dispatch(draftUsed(key)),
  };
}
