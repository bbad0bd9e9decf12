import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useSetCheckIns } from '../../../queries/incidentQueries';
import { splitTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { isActive } from '../stages';
import { StageBadge } from './StageBadge';

function CheckInButton({ member, name }) {
  const { t } = useTranslation('assignments');
  const checkIn = useSetCheckIns(member.opportunityId);
  return (
    <Button
      isCompact
      label={t('incident.checkIn')}
      aria-label={t('incident.checkInMember', { name })}
      isLoading={checkIn.isPending}
      onPress={() => checkIn.mutate({ offerIds: [member.id], isCheckedIn: true })}
    />
  );
}

export const CrewMemberRow = memo(function CrewMemberRow({
  member,
  incidentEndsAt,
  timeZone,
  reportTimeZone,
  onSelect,
}) {
  const { t } = useTranslation('assignments');
  const { formatDate, formatTime } = useFormat();
  const { id, user, positionCode, stage, expectedArrivalAt, endsAt } = member;
  const name = user.displayName || t('unnamed');
  const date = formatDate(splitTimestamp(endsAt, timeZone).date, 'short');
  const hasArrived = stage === 'arrived';

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={name}
      subtitle={joinDetails(
        positionCode,
        stage === 'on_the_way' && formatTime(expectedArrivalAt, reportTimeZone),
        hasArrived && t('stages.arrived'),
        endsAt < incidentEndsAt &&
          t(isActive(member) ? 'incident.leaves' : 'incident.left', { date }),
      )}
      badge={hasArrived ? null : <StageBadge stage={stage} />}
      button={hasArrived ? <CheckInButton key={id} member={member} name={name} /> : null}
      onPress={() => onSelect(id)}
    />
  );
});
