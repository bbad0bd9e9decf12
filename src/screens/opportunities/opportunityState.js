/** Returns the status, or 'ended' for a published opportunity that is past its end. */
export function getDisplayStatus({ status, endsAt }) {
  const isLive = status === 'open' || status === 'filled';
  return isLive && new Date(endsAt) < new Date() ? 'ended' : status;
}

/** Returns 'interested', 'applied', 'accepted', 'declined', 'withdrawn', or 'none'. */
export function getApplicationState(application) {
  if (!application) return 'none';
  return application.status === 'pending' ? application.type : application.status;
}

/** Lists what a worker lacks. Each entry holds alternatives, of which one is enough. */
export function listUnmetRequirements({ missingCerts, missingPositions }, positions) {
  const lacksPosition = positions.length > 0 && missingPositions.length === positions.length;
  return [
    ...(lacksPosition ? [missingPositions.map(({ name }) => name)] : []),
    ...missingCerts.map(({ name }) => [name]),
  ];
}
