import { useTranslation } from 'react-i18next';
import { getVisibleData, Notice, QueryView, Screen, ScrollBody, Section } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useRosterMember } from '../../queries/rosterQueries';
import { MemberCertifications } from '../readiness/components/MemberCertifications';
import { AvailabilityCalendar } from './components/AvailabilityCalendar';
import { MemberActions, RemoveMemberButton } from './components/MemberActions';
import { MemberContacts } from './components/MemberContacts';
import { MemberHero } from './components/MemberHero';
import { MemberLinks } from './components/MemberLinks';

function ActiveMemberDetails({ member }) {
  const { t } = useTranslation('rosters');
  return (
    <>
      {member.calendar ? (
        <Section icon="calendar-outline" title={t('calendar.title')}>
          <AvailabilityCalendar calendar={member.calendar} />
        </Section>
      ) : null}
      <MemberCertifications companyId={member.companyId} userId={member.userId} />
      {member.issuedGear ? <RemoveMemberButton member={member} /> : null}
    </>
  );
}

export function MemberScreen({ route }) {
  const { t } = useTranslation('rosters');
  const { formatAge } = useFormat();
  const query = useRosterMember(route.params.membershipId);
  const member = getVisibleData(query);
  const isActive = member?.status === 'active';

  return (
    <Screen
      title={t('member.title')}
      hasHero
      query={query}
      footer={member && !isActive ? <MemberActions member={member} /> : null}
    >
      <QueryView query={query}>
        {() => (
          <ScrollBody query={query} hero={<MemberHero member={member} />}>
            {isActive ? null : (
              <Notice
                message={t(`member.notices.${member.status}`, { age: formatAge(member.invitedAt) })}
              />
            )}
            {member.alertsEnabled === false ? (
              <Notice
                tone="warning"
                icon="notifications-off-outline"
                title={t('member.alertsOff')}
                message={t('member.alertsOffMessage')}
              />
            ) : null}
            <MemberContacts member={member} />
            {member.user ? <MemberLinks member={member} /> : null}
            {isActive ? <ActiveMemberDetails member={member} /> : null}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
