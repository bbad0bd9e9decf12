import { i18n } from './index';
import { NAMESPACES } from './namespaces';

/** Returns the user text of `error.code`, from the `errors` block of any namespace. */
export function translateError(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown'], {
    ...error.params,
    ns: Object.keys(NAMESPACES),
  });
}
