const APP_SCHEME = 'handline';

/** @param {string} path A deep link path of the app, such as `offers/<id>` or `join/<code>`. */
export function buildSchemeLink(path) {
  return `${APP_SCHEME}://${path}`;
}

/**
 * Returns a link that opens `path` in the app. Mail and message apps do not link custom schemes,
 * so with PUBLIC_URL set it is an address of this server that redirects to the app.
 */
export function buildAppLink({ config }, path) {
  if (!config.publicUrl) return buildSchemeLink(path);
  return `${config.publicUrl.replace(/\/$/, '')}/open/${path}`;
}
