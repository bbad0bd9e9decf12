import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Row, RowGroup } from '../../../components';
import { useLinks } from '../../../hooks/useLinks';
import { joinDetails } from '../../../utils/text';

export function MemberContacts({ member }) {
  const { t } = useTranslation('rosters');
  const { callPhone, composeSms } = useLinks();
  const { name, phone, email, emergencyContact, status } = member;

  return (
    <RowGroup>
      {phone ? (
        <ListRow
          title={phone}
          subtitle={t('member.phone')}
          action={
            <Row>
              <IconButton
                isOutlined
                icon="chatbubble-outline"
                color="accent"
                label={t('member.text', { name })}
                onPress={() => composeSms(phone, '')}
              />
              <IconButton
                isOutlined
                icon="call-outline"
                color="accent"
                label={t('member.call', { name })}
                onPress={() => callPhone(phone)}
              />
            </Row>
          }
        />
      ) : null}
      {!phone && status === 'active' ? (
        <ListRow
          title={t('member.phoneNotShared')}
          titleColor="secondary"
          subtitle={t('member.phone')}
        />
      ) : null}
      {email ? <ListRow title={email} subtitle={t('member.email')} /> : null}
      {emergencyContact ? (
        <ListRow
          title={emergencyContact.phone}
          subtitle={`${t('member.emergencyContact')}\n${joinDetails(emergencyContact.name, emergencyContact.relationship)}`}
          action={
            <IconButton
              isOutlined
              icon="call-outline"
              color="danger"
              label={t('member.call', { name: emergencyContact.name })}
              onPress={() => callPhone(emergencyContact.phone)}
            />
          }
        />
      ) : null}
    </RowGroup>
  );
}
