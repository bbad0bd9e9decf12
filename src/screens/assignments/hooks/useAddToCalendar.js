import { useTranslation } from 'react-i18next';
import { useLinks } from '../../../hooks/useLinks';
import { usePlatform } from '../../../hooks/usePlatform';
import { confirmAction } from '../../../store/overlayStore';
import { showToast } from '../../../store/toastStore';
import { showErrorToast } from '../../../utils/showErrorToast';
import { joinDetails } from '../../../utils/text';

function buildEvent({ title, company, startsAt, endsAt, reportTimeZone, opportunity, contact }) {
  const { label, lat, lng } = opportunity.reportLocation ?? opportunity.location;
  const noteLines = [joinDetails(contact?.name, contact?.phone), opportunity.description];
  return {
    title: joinDetails(title, company.name),
    location: `${label} (${lat}, ${lng})`,
    notes: noteLines.join('\n').trim(),
    startsAt,
    endsAt,
    timeZone: reportTimeZone,
  };
}

/** Returns a function that opens the phone's event form for an assignment. */
export function useAddToCalendar() {
  const { t } = useTranslation('assignments');
  const { calendar } = usePlatform();
  const { openSettings } = useLinks();

  async function explainDenial() {
    const shouldOpenSettings = await confirmAction({
      title: t('addToCalendar.deniedTitle'),
      message: t('addToCalendar.deniedMessage'),
      confirmLabel: t('addToCalendar.openSettings'),
    });
    if (shouldOpenSettings) openSettings();
  }

  return async function addToCalendar(assignment) {
    const result = await calendar
      .addEvent(buildEvent(assignment))
      .catch(() => showErrorToast({ code: 'link_unsupported' }));
    if (result === 'saved') showToast(t('addToCalendar.saved'));
    if (result === 'denied') await explainDenial();
  };
}
