/** Logs each failed or writing request. The query string is omitted: it can hold a position. */
export function logRequests(logger) {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const isRoutineRead = request.method === 'GET' && response.statusCode < 400;
      logger[isRoutineRead ? 'debug' : 'info']({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        userId: request.user?.id,
        durationMs: Math.round(performance.now() - startedAt),
      });
    });
    next();
  };
}
