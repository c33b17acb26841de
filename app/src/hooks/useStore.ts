import type { Translate } from '@tikir/core/text/translate';
import { useDispatch, useSelector } from 'react-redux';
import { selectTranslate } from '../store/state/selectors';
import type { AppDispatch, RootState } from '../store/state/types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useT(): Translate {
  return useAppSelector(selectTranslate);
}
