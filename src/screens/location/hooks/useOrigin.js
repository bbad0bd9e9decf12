import { useApiQuery } from '../../../hooks/useApiQuery';
import { usePlatform } from '../../../hooks/usePlatform';
import { useAccount } from '../../../queries/accountQueries';

const POSITION_STALE_TIME_MS = 5 * 60_000;
// About 1 km: enough for a distance, and the exact position never leaves the phone.
const POSITION_DECIMAL_COUNT = 2;
// Neither query is written to the offline cache.
const meta = { isTransient: true };

export const originKeys = {
  permission: ['location', 'permission'],
  position: ['location', 'position'],
};

function roundPosition({ lat, lng }) {
  return {
    lat: Number(lat.toFixed(POSITION_DECIMAL_COUNT)),
    lng: Number(lng.toFixed(POSITION_DECIMAL_COUNT)),
  };
}

/**
 * Returns the point that distances are measured from: the phone, else the home base, else none.
 * It never asks for permission. While `isPending`, `source` is the expected one, without a `point`.
 *
 * @returns {{ source: 'device' | 'homeBase' | 'none', point?: { lat: number, lng: number }, isPending?: boolean }}
 */
export function useOrigin() {
  const { location } = usePlatform();
  const { homeBase } = useAccount();
  const permissionQuery = useApiQuery({
    queryKey: originKeys.permission,
    queryFn: () => location.getPermission(),
    meta,
  });
  const isGranted = permissionQuery.data === 'granted';
  const positionQuery = useApiQuery({
    queryKey: originKeys.position,
    queryFn: async () => roundPosition(await location.getApproximatePosition()),
    enabled: isGranted,
    staleTime: POSITION_STALE_TIME_MS,
    meta,
  });

  if (isGranted && positionQuery.data) return { source: 'device', point: positionQuery.data };
  if (!permissionQuery.isFetched || (isGranted && !positionQuery.isFetched)) {
    return { source: 'device', isPending: true };
  }
  if (homeBase) return { source: 'homeBase', point: { lat: homeBase.lat, lng: homeBase.lng } };
  return { source: 'none' };
}
