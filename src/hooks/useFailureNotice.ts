import { failureNotice } from '../i18n/failureNotice';
import type { Notice } from '../i18n/failureNotice';
import { selectFailure, selectLastDownloadAt } from '../store/selectors';
import { useAppSelector } from './useStore';
import { useStrings } from './useStrings';

export function useFailureNotice(): Notice | undefined {
  const strings = useStrings();
  const failure = useAppSelector(selectFailure);
  const lastDownloadAt = useAppSelector(selectLastDownloadAt);
  return failure && failureNotice(strings, failure, lastDownloadAt);
}
