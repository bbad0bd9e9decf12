import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLinks } from '../../../hooks/useLinks';
import { usePlatform } from '../../../hooks/usePlatform';
import { confirmAction } from '../../../store/overlayStore';
import { showErrorToast } from '../../../utils/showErrorToast';
import { originKeys } from './useOrigin';

/**
 * Returns `requestPosition()`, which asks for permission and calls `onPosition({ lat, lng })`.
 * A blocked permission leads to Settings, and a failed fix shows a toast.
 */
export function usePositionRequest(onPosition) {
  const { t } = useTranslation('location');
  const { location } = usePlatform();
  const { openSettings } = useLinks();
  const queryClient = useQueryClient();

  async function offerSettings() {
    const isConfirmed = await confirmAction({
      title: t('permission.title'),
      message: t('permission.message'),
      confirmLabel: t('permission.openSettings'),
    });
    if (isConfirmed) openSettings();
  }

  async function readPosition() {
    const permission = await location.requestPermission();
    queryClient.setQueryData(originKeys.permission, permission);
    if (permission === 'blocked') offerSettings();
    if (permission !== 'granted') return;

    const position = await location.getPrecisePosition();
    onPosition?.(position);
    queryClient.invalidateQueries({ queryKey: originKeys.position });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: readPosition,
    onError: () => showErrorToast({ code: 'position_unavailable' }),
  });
  return { requestPosition: () => mutate(), isPending };
}
