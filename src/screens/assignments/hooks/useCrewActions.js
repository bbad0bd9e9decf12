import { useTranslation } from 'react-i18next';
import { useReleaseAssignments, useSetCheckIns } from '../../../queries/incidentQueries';
import { confirmAction } from '../../../store/overlayStore';

/** Returns the check-in and release actions of an incident. A release asks first. */
export function useCrewActions(opportunityId) {
  const { t } = useTranslation('assignments');
  const checkIn = useSetCheckIns(opportunityId, { successMessage: t('incident.checkInSaved') });
  const release = useReleaseAssignments(opportunityId, { successMessage: t('release.done') });

  async function confirmRelease(dialog, body) {
    if (await confirmAction({ ...dialog, isDestructive: true })) release.mutate(body);
  }

  return {
    isCheckingIn: checkIn.isPending,
    setCheckedIn: (members, isCheckedIn) =>
      checkIn.mutate({ offerIds: members.map(({ id }) => id), isCheckedIn }),
    releaseMember: ({ id }, name) =>
      confirmRelease(
        {
          title: t('release.memberTitle', { name }),
          message: t('release.memberMessage'),
          confirmLabel: t('release.member'),
        },
        { offerIds: [id] },
      ),
    releaseCrew: (count) =>
      confirmRelease(
        {
          title: t('release.crewTitle', { count }),
          message: t('release.crewMessage'),
          confirmLabel: t('release.crew'),
        },
        { all: true },
      ),
  };
}
