import { useToast } from '../components/Toast';
import { useErrorMessage } from './useErrorMessage';

/** Returns `showErrorToast(error)`, which shows the error's translated message. */
export const useErrorToast = () => {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return error => showToast(getErrorMessage(error), { tone: 'danger' });
};
