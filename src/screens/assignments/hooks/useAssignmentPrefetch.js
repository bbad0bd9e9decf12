import { useEffect } from 'react';
import { useOwnAssignmentDetails } from '../../../queries/assignmentQueries';
import { selectIsOffline, useConnectionStore } from '../../../store/connectionStore';
import { useFileActions } from '../../media/hooks/useFileActions';
import { getCardFile } from '../getCardFile';

/** Keeps the user's assignments and certification cards on the phone, for use without a network. */
export function useAssignmentPrefetch() {
  const certifications = useOwnAssignmentDetails()[0]?.certifications;
  const isOffline = useConnectionStore(selectIsOffline);
  const { prefetchFile } = useFileActions();

  useEffect(() => {
    if (isOffline || !certifications) return;
    certifications
      .filter(({ fileKey }) => fileKey)
      .map(getCardFile)
      .forEach((file) => prefetchFile(file));
  }, [certifications, isOffline, prefetchFile]);
}
