import { selectOwnShift, type OwnShift } from '../store/queue/overlayShift';
import { useAppSelector } from './useStore';

/** The signed-in person's latest shift. It comes from the stored copy, so it needs no network. */
export function useOwnShift(): OwnShift {
  return useAppSelector(selectOwnShift);
}
