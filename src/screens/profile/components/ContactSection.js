import { useTranslation } from 'react-i18next';
import { IconButton, IconTile, ListRow, RowGroup, Section } from '../../../components';
import { useLinks } from '../../../hooks/useLinks';
import { joinDetails } from '../../../utils/text';

function CallButton({ name, phone }) {
  const { t } = useTranslation('profile');
  const { callPhone } = useLinks();
  return (
    <IconButton
      icon="call-outline"
      color="accent"
      label={t('view.call', { name })}
      isOutlined
      onPress={() => callPhone(phone)}
    />
  );
}

/** The contact details that the server returned for this viewer; nothing when there are none. */
export function ContactSection({ profile, isOwn }) {
  const { t } = useTranslation('profile');
  const { displayName, phone, phoneVisible, email, emergencyContact } = profile;
  if (!phone && !email && !emergencyContact) return null;

  const phoneAudience = t(phoneVisible ? 'view.phoneVisible' : 'view.phonePrivate');
  return (
    <Section icon="call-outline" title={t('view.contact')}>
      <RowGroup>
        {phone ? (
          <ListRow
            leading={<IconTile icon="phone-portrait-outline" tone="neutral" />}
            title={phone}
            subtitle={isOwn ? phoneAudience : t('phone.label')}
            action={isOwn ? null : <CallButton name={displayName} phone={phone} />}
          />
        ) : null}
        {email ? (
          <ListRow
            leading={<IconTile icon="mail-outline" tone="neutral" />}
            title={email}
            subtitle={isOwn ? t('view.emailPrivate') : t('auth:email')}
          />
        ) : null}
        {emergencyContact ? (
          <ListRow
            leading={<IconTile icon="medkit-outline" tone="neutral" />}
            title={joinDetails(emergencyContact.name, emergencyContact.relationship)}
            subtitle={`${t('emergencyContact.title')}\n${emergencyContact.phone}`}
            action={isOwn ? null : <CallButton {...emergencyContact} />}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
