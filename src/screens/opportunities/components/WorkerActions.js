import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';
import { useSubmitApplication, useWithdrawApplication } from '../../../queries/applicationQueries';
import { confirmAction } from '../../../store/overlayStore';
import { getApplicationState, getDisplayStatus } from '../opportunityState';
import { ApplySheet } from './ApplySheet';

const WITHDRAWABLE_STATES = ['applied', 'accepted'];

export function hasWorkerActions(opportunity) {
  const state = getApplicationState(opportunity.application);
  const status = getDisplayStatus(opportunity);
  if (WITHDRAWABLE_STATES.includes(state)) return status === 'open' || status === 'filled';
  return status === 'open' && state !== 'declined';
}

/** The footer of Opportunity detail for a worker, when `hasWorkerActions`. */
export function WorkerActions({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const [isApplying, setIsApplying] = useState(false);
  const { id, application, company } = opportunity;
  const state = getApplicationState(application);
  const interest = useSubmitApplication(id, { successMessage: t('application.interestSent') });
  const withdrawal = useWithdrawApplication({ successMessage: t('application.withdrawn') });

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: t('application.withdrawTitle'),
      message: t('application.withdrawMessage', { name: company.name }),
      confirmLabel: t('application.withdrawConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate(application.id);
  }

  const interestProps =
    state === 'interested'
      ? {
          label: t('application.notInterested'),
          isLoading: withdrawal.isPending,
          onPress: () => withdrawal.mutate(application.id),
        }
      : {
          label: t('application.interested'),
          isLoading: interest.isPending,
          onPress: () => interest.mutate({ type: 'interested' }),
        };

  return (
    <>
      {WITHDRAWABLE_STATES.includes(state) ? (
        <Button
          variant="secondary"
          label={t('application.withdraw')}
          isLoading={withdrawal.isPending}
          onPress={confirmWithdrawal}
        />
      ) : (
        <Row align="stretch">
          <Button flex={1} variant="secondary" {...interestProps} />
          <Button flex={1} label={t('application.apply')} onPress={() => setIsApplying(true)} />
        </Row>
      )}
      <ApplySheet
        opportunity={opportunity}
        isOpen={isApplying}
        onClose={() => setIsApplying(false)}
      />
    </>
  );
}
