import { useTranslation } from 'react-i18next';
import { Button, Card, Column, ScrollBody, Text } from '../../../components';
import { useInviteWorker } from '../../../queries/rosterQueries';
import { getFieldRules } from '../../../utils/fieldRules';

export function EmailInvite({ companyId, email, onSent }) {
  const { t } = useTranslation('invites');
  const invite = useInviteWorker(companyId, {
    successMessage: t('invite.sent', { name: email }),
    onSuccess: onSent,
  });
  const isValid = getFieldRules('inviteWorker', 'email').validate(email) === true;

  return (
    <ScrollBody>
      <Card>
        <Column gap="xs">
          <Text variant="bodyStrong">{email}</Text>
          <Text variant="secondary">{t(isValid ? 'invite.emailHint' : 'validation.email')}</Text>
        </Column>
        <Button
          icon="paper-plane"
          label={t('invite.send')}
          isDisabled={!isValid}
          isLoading={invite.isPending}
          onPress={() => invite.mutate({ email })}
        />
      </Card>
    </ScrollBody>
  );
}
