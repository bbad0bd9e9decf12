import { useQueries } from '@tanstack/react-query';
import { useOwnAssignmentDetails } from '../../../queries/assignmentQueries';
import { selectIsOffline, useConnectionStore } from '../../../store/connectionStore';
import { useFileActions } from '../../media/hooks/useFileActions';
import { getCardFile } from '../getCardFile';

const DOWNLOAD_RETRY_INTERVAL_MS = 10_000;

/** Keeps the user's assignments and certification cards on the phone, for use without a network. */
export function useAssignmentPrefetch() {
  const certifications = useOwnAssignmentDetails()[0]?.certifications ?? [];
  const isOffline = useConnectionStore(selectIsOffline);
  const { prefetchFile } = useFileActions();

  useQueries({
    queries: certifications
      .filter(({ fileKey }) => fileKey)
      .map((certification) => ({
        queryKey: ['certificationCards', certification.fileKey],
        queryFn: () => prefetchFile(getCardFile(certification)),
        enabled: !isOffline,
        staleTime: 'static',
        refetchInterval: ({ state }) => state.data === false && DOWNLOAD_RETRY_INTERVAL_MS,
        meta: { isTransient: true },
      })),
  });
}
