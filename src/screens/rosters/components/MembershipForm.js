import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  FormField,
  IconText,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  Text,
} from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useUnsavedChangesPrompt } from '../../../hooks/useUnsavedChangesPrompt';
import { useEndMembership, useUpdateMembership } from '../../../queries/membershipQueries';
import { confirmAction } from '../../../store/overlayStore';
import { PhoneSharingField } from '../../profile/components/PhoneSharingField';
import { usePhoneSharing } from '../../profile/hooks/usePhoneSharing';
import { PositionToggles } from './PositionToggles';

export function MembershipForm({ membership, query }) {
  const { t } = useTranslation('rosters');
  const navigation = useNavigation();
  const { id, company, sharePhone, positionsOfInterest } = membership;
  const form = useForm({ defaultValues: { positionsOfInterest } });
  const phoneSharing = usePhoneSharing({ sharePhone });
  const hasPhoneChange = phoneSharing.fieldProps.value.sharePhone !== sharePhone;
  const closeForm = useUnsavedChangesPrompt(form.formState.isDirty || hasPhoneChange);
  const update = useUpdateMembership(id, {
    successMessage: t('membership.saved'),
    onSuccess: () => closeForm(),
  });
  const departure = useEndMembership(id, {
    successMessage: t('membership.left'),
    onSuccess: () => closeForm(),
  });

  const save = () =>
    phoneSharing.submit((choices) => update.mutate({ ...choices, ...form.getValues() }));

  async function confirmDeparture() {
    const isConfirmed = await confirmAction({
      title: t('membership.leaveTitle', { companyName: company.name }),
      message: t('membership.leaveMessage'),
      confirmLabel: t('membership.leave'),
      isDestructive: true,
    });
    if (isConfirmed) departure.mutate();
  }

  return (
    <Screen
      title={t('membership.title')}
      query={query}
      footer={
        <Button
          label={t('actions.save')}
          isLoading={phoneSharing.isPending || update.isPending}
          onPress={save}
        />
      }
    >
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar company={company} />}
            title={company.name}
            subtitle={t('membership.companyPage')}
            onPress={() => navigation.navigate(SCREENS.COMPANY, { companyId: company.id })}
          />
        </RowGroup>
        <PhoneSharingField companyName={company.name} {...phoneSharing.fieldProps} />
        <Section icon="flame-outline" title={t('membership.positions')}>
          <Text variant="secondary">{t('membership.positionsHint')}</Text>
          <FormField control={form.control} name="positionsOfInterest" input={PositionToggles} />
        </Section>
        <IconText icon="lock-closed-outline">{t('membership.privacy')}</IconText>
        <Button
          variant="destructiveLink"
          label={t('membership.leave')}
          isLoading={departure.isPending}
          onPress={confirmDeparture}
        />
      </ScrollBody>
    </Screen>
  );
}
