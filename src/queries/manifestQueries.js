import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { addGuest, deleteGuest, getManifest, updateGuest } from '../services/manifestService';

const manifestKeys = { detail: (opportunityId) => ['manifests', opportunityId] };

export function useManifest(opportunityId) {
  return useApiQuery({
    queryKey: manifestKeys.detail(opportunityId),
    queryFn: () => getManifest(opportunityId),
  });
}

function useManifestMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    updateCache: (manifest) =>
      queryClient.setQueryData(manifestKeys.detail(manifest.opportunity.id), manifest),
    ...options,
  });
}

/** Updates the guest `guestId`, or adds one without it. */
export function useSaveGuest({ opportunityId, guestId }, options) {
  return useManifestMutation(
    (guest) => (guestId ? updateGuest(guestId, guest) : addGuest(opportunityId, guest)),
    options,
  );
}

export function useDeleteGuest(guestId, options) {
  return useManifestMutation(() => deleteGuest(guestId), options);
}
