import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { useReportArrival } from '../../../queries/assignmentQueries';
import { OnMyWaySheet } from './OnMyWaySheet';

/** The footer of an assignment until its check-in. The next step is the primary button. */
export function ArrivalActions({ assignment }) {
  const { t } = useTranslation('assignments');
  const { haptics } = usePlatform();
  const [isEstimating, setIsEstimating] = useState(false);
  const arrival = useReportArrival(assignment.id, {
    successMessage: t('assignment.arrivalSent'),
    onSuccess: () => haptics.notifySuccess(),
  });

  const estimateAction = { onPress: () => setIsEstimating(true) };
  const arriveAction = {
    label: t('assignment.arrived'),
    isLoading: arrival.isPending,
    onPress: () => arrival.mutate(),
  };
  const [secondaryAction, primaryAction] = {
    confirmed: [
      arriveAction,
      { ...estimateAction, icon: 'car-outline', label: t('assignment.onMyWay') },
    ],
    on_the_way: [
      { ...estimateAction, label: t('assignment.changeTime') },
      { ...arriveAction, icon: 'checkmark' },
    ],
    arrived: [{ ...estimateAction, label: t('assignment.notThereYet') }],
  }[assignment.stage];

  return (
    <Row gap="md" align="stretch">
      <Button variant="secondary" flex={2} {...secondaryAction} />
      {primaryAction ? <Button flex={3} {...primaryAction} /> : null}
      {isEstimating ? (
        <OnMyWaySheet assignment={assignment} onClose={() => setIsEstimating(false)} />
      ) : null}
    </Row>
  );
}
