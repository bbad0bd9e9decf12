import { getStateFromPath } from '@react-navigation/native';
import { SCREEN_TABLE } from './screenTable';

// Path segments become ids in API paths, so a link may hold only word characters and hyphens.
const LINK_PATTERN = /^handline:\/\/([\w/-]+)$/;

const screens = Object.fromEntries(
  Object.entries(SCREEN_TABLE)
    .filter(([, { path }]) => path)
    .map(([name, { path }]) => [name, path]),
);

/** Returns the `{ name, params }` that a link opens, or undefined for an unknown link. */
export function resolveLink(url) {
  const [, path] = LINK_PATTERN.exec(url) ?? [];
  return path ? getStateFromPath(path, { screens })?.routes[0] : undefined;
}
