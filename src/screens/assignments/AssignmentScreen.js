import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  getVisibleData,
  QueryView,
  Screen,
  ScrollBody,
  Section,
  Text,
} from '../../components';
import { useAssignment } from '../../queries/assignmentQueries';
import { LocationCard } from '../location/components/LocationCard';
import { WithdrawSheet } from '../offers/components/WithdrawSheet';
import { ArrivalActions } from './components/ArrivalActions';
import { AssignmentHero } from './components/AssignmentHero';
import { CertificationCards } from './components/CertificationCards';
import { CrewMates } from './components/CrewMates';
import { CrewMessages } from './components/CrewMessages';
import { OrderDetails } from './components/OrderDetails';
import { ScheduleCard } from './components/ScheduleCard';
import { isActive, isAwaitingCheckIn } from './stages';

function WithdrawButton({ offerId }) {
  const { t } = useTranslation('assignments');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="destructiveLink"
        label={t('assignment.withdraw')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <WithdrawSheet offerId={offerId} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

function AssignmentDetails({ assignment }) {
  const { t } = useTranslation('assignments');
  const { location, reportLocation, description, incidentNumber, requestNumber } =
    assignment.opportunity;
  const isReporting = isAwaitingCheckIn(assignment);

  return (
    <>
      <ScheduleCard assignment={assignment} />
      <CrewMessages messages={assignment.messages} />
      <Section icon="location-outline" title={t(isReporting ? 'order.reportTo' : 'order.location')}>
        <LocationCard location={isReporting ? (reportLocation ?? location) : location} />
        {description ? (
          <Text color="secondary" selectable>
            {description}
          </Text>
        ) : null}
      </Section>
      <CrewMates crewMates={assignment.crewMates} />
      {isActive(assignment) ? (
        <CertificationCards certifications={assignment.certifications} />
      ) : null}
      <Section icon="flame-outline" title={t('order.title')}>
        <Card>
          <OrderDetails
            details={{
              incidentNumber,
              requestNumber,
              location: location.label,
              reportTo: reportLocation?.label,
            }}
          />
        </Card>
      </Section>
      {isReporting ? <WithdrawButton offerId={assignment.id} /> : null}
    </>
  );
}

export function AssignmentScreen({ navigation, route }) {
  const { t } = useTranslation('assignments');
  const query = useAssignment(route.params.offerId);
  const assignment = getVisibleData(query);
  const hasFooter = assignment && isAwaitingCheckIn(assignment);

  return (
    <Screen
      title={t('assignment.title')}
      hasHero
      query={query}
      footer={hasFooter ? <ArrivalActions assignment={assignment} /> : null}
    >
      <QueryView query={query}>
        {() => (
          <ScrollBody query={query} hero={<AssignmentHero assignment={assignment} />}>
            {assignment.stage === 'cancelled' ? (
              <EmptyState
                icon="close-circle"
                title={t('assignment.cancelledTitle')}
                message={t('assignment.cancelledMessage')}
                actions={[{ label: t('actions.goBack'), onPress: () => navigation.goBack() }]}
              />
            ) : (
              <AssignmentDetails assignment={assignment} />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
