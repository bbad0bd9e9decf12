import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  IconText,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  Sheet,
} from '../../components';
import { SCREENS } from '../../constants/screens';
import { translateError } from '../../i18n/translateError';
import { useAccount, useDeleteAccount } from '../../queries/accountQueries';
import { confirmAction } from '../../store/overlayStore';
import { FormIntro } from '../auth/components/FormIntro';

const DELETED_DATA_ICONS = {
  profile: 'person-outline',
  rosters: 'people-outline',
  posts: 'newspaper-outline',
};

const isSoleOwnerError = (error) => error?.code === 'sole_owner';

function SoleOwnerSheet({ error, onSelectCompany, onClose }) {
  const { t } = useTranslation('settings');
  return (
    <Sheet title={t('deleteAccount.soleOwnerTitle')} onClose={onClose}>
      <Notice tone="warning" icon="alert-circle-outline" message={translateError(error)} />
      <RowGroup>
        {error.params.companies.map((company) => (
          <ListRow
            key={company.id}
            leading={<Avatar company={company} />}
            title={company.name}
            subtitle={t('deleteAccount.transfer')}
            onPress={() => onSelectCompany(company.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { email } = useAccount();
  const deletion = useDeleteAccount({
    successMessage: t('deleteAccount.deleted'),
    onError: isSoleOwnerError,
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('deleteAccount.confirmTitle'),
      message: t('deleteAccount.confirmMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  function openOwnershipTransfer(companyId) {
    deletion.reset();
    navigation.navigate(SCREENS.COMPANY_ADMINS, { companyId });
  }

  return (
    <Screen
      title={t('deleteAccount.title')}
      footer={
        <Button
          variant="destructive"
          label={t('deleteAccount.submit')}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <ScrollBody gap="lg">
        <FormIntro
          icon="trash-outline"
          tone="danger"
          heading={t('deleteAccount.heading')}
          message={t('deleteAccount.message', { email })}
        />
        <RowGroup>
          {Object.entries(DELETED_DATA_ICONS).map(([name, icon]) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone="neutral" />}
              title={t(`deleteAccount.${name}`)}
              subtitle={t(`deleteAccount.${name}Description`)}
            />
          ))}
        </RowGroup>
        <IconText icon="construct-outline">{t('deleteAccount.gear')}</IconText>
      </ScrollBody>
      {isSoleOwnerError(deletion.error) ? (
        <SoleOwnerSheet
          error={deletion.error}
          onSelectCompany={openOwnershipTransfer}
          onClose={deletion.reset}
        />
      ) : null}
    </Screen>
  );
}
