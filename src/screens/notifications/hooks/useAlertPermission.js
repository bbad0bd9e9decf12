import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLinks } from '../../../hooks/useLinks';
import { usePlatform } from '../../../hooks/usePlatform';

const PERMISSION_KEY = ['alertPermission'];

/**
 * Returns the system's `permission`, undefined while it loads, and `enableAlerts`. It is read again
 * when the app returns to the foreground, for example from the phone's settings.
 */
export function useAlertPermission() {
  const { alertPermission } = usePlatform();
  const { openSettings } = useLinks();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => alertPermission.get(),
    refetchOnWindowFocus: 'always',
    meta: { isTransient: true },
  });

  async function enableAlerts() {
    if (permission.canAskAgain) {
      queryClient.setQueryData(PERMISSION_KEY, await alertPermission.request());
    } else {
      await openSettings();
    }
  }

  return { permission, enableAlerts };
}
