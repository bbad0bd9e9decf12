import { useTranslation } from 'react-i18next';
import { Column, Hero, Row, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { MemberAvatar } from './MemberAvatar';
import { StatusBadge } from './MemberBadge';

export function MemberHero({ member }) {
  const { t } = useTranslation('rosters');
  const { formatAge } = useFormat();
  const { homeBaseLabel, yearsExperience, lastOpenedAt, positionsOfInterest, status } = member;
  const details = joinDetails(
    homeBaseLabel,
    yearsExperience > 0 && t('member.seasons', { count: yearsExperience }),
  );
  const interest = status === 'active' && positionsOfInterest.join(', ');

  return (
    <Hero>
      <Row gap="lg">
        <MemberAvatar member={member} size={72} />
        <Column gap="none" fill>
          <Text role="heading" variant="heading" color="onHeader">
            {member.name || t('member.unnamed')}
          </Text>
          {details ? (
            <Text variant="secondary" color="onHeaderSecondary">
              {details}
            </Text>
          ) : null}
          {interest ? (
            <Text variant="secondary" color="onHeaderSecondary">
              {t('interestedIn', { positions: interest })}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Row wrap>
        <StatusBadge status={status} />
        {lastOpenedAt ? (
          <Text variant="secondary" color="onHeaderSecondary">
            {t('member.lastOpened', { age: formatAge(lastOpenedAt) })}
          </Text>
        ) : null}
      </Row>
    </Hero>
  );
}
