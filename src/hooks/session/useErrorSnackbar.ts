import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { getErrorMessage } from '@/services/api/errorMessages';

/** Returns the `onError` of a write that has no form in which to show its failure. */
export function useErrorSnackbar(): (error: Error) => void {
  const { showSnackbar } = useSnackbar();
  return (error) => void showSnackbar({ message: getErrorMessage(error) });
}
