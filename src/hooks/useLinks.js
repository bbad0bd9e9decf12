import { showErrorToast } from '../utils/showErrorToast';
import { usePlatform } from './usePlatform';

/** Returns the actions that open another app. A toast reports a phone without such an app. */
export function useLinks() {
  const { links } = usePlatform();
  const reportFailure = (opening) =>
    opening.catch(() => showErrorToast({ code: 'link_unsupported' }));

  return {
    callPhone: (phone) => reportFailure(links.callPhone(phone)),
    composeSms: (phone, message) => reportFailure(links.composeSms(phone, message)),
    openMaps: (location) => reportFailure(links.openMaps(location)),
    openSettings: () => reportFailure(links.openSettings()),
    shareText: (message) => reportFailure(links.shareText(message)),
  };
}
