import type { Strings } from '../i18n/en';
import { selectStrings } from '../store/selectors';
import { useAppSelector } from './useStore';

export function useStrings(): Strings {
  return useAppSelector(selectStrings);
}
