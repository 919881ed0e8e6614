import { useFeedback } from '../feedback';
import { useErrorMessage } from './errorMessage';

/** Returns a function that shows the error of a failed request in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { showToast } = useFeedback();
  const getErrorMessage = useErrorMessage();
  return error => showToast({ tone: 'error', message: getErrorMessage(error) });
}
