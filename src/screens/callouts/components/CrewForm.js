import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Field, FormField, Screen, ScrollBody } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useUnsavedChangesPrompt } from '../../../hooks/useUnsavedChangesPrompt';
import { useDeleteCrew, useSaveCrew } from '../../../queries/crewQueries';
import { confirmAction } from '../../../store/overlayStore';
import { getFieldRules } from '../../../utils/fieldRules';
import { pickChangedFields } from '../../../utils/pickChangedFields';
import { PositionsField } from '../../opportunities/components/PositionsField';
import { formatPositions, getCrewPositions } from '../positions';
import { listTemplateResources } from '../resources';
import { CrewMembersField } from './CrewMembersField';
import { ResourceChips } from './ResourceChips';

function buildFormValues(crew) {
  return {
    name: crew.name,
    positions: getCrewPositions(crew),
    users: crew.members.map(({ user }) => user),
  };
}

function buildInput({ users, ...values }) {
  return { ...values, memberIds: users.map(({ id }) => id) };
}

/** Edits `crew`, or creates one without it. */
export function CrewForm({ companyId, crew }) {
  const { t, i18n } = useTranslation('callouts');
  const navigation = useNavigation();
  const templates = listTemplateResources(i18n.language);
  const form = useForm({
    defaultValues: buildFormValues(
      crew ?? { name: '', positions: templates[0].positions, members: [] },
    ),
  });
  const { control } = form;
  const positions = useWatch({ control, name: 'positions' });
  const closeForm = useUnsavedChangesPrompt(form.formState.isDirty);
  const crewId = crew?.id;

  const saving = useSaveCrew(
    { companyId, crewId },
    {
      form,
      successMessage: t('crews.saved'),
      onSuccess: ({ id }) =>
        closeForm(crew ? undefined : () => navigation.replace(SCREENS.CREW, { crewId: id })),
    },
  );
  const deletion = useDeleteCrew(crewId, {
    successMessage: t('crews.deleted'),
    onSuccess: () => closeForm(() => navigation.popToTop()),
  });

  const saveCrew = form.handleSubmit((values) => {
    const input = buildInput(values);
    saving.mutate(
      crew ? pickChangedFields(input, buildInput(form.formState.defaultValues)) : input,
    );
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('crews.deleteTitle', { name: crew.name }),
      message: t('crews.deleteMessage'),
      confirmLabel: t('crews.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const matchingTemplate = templates.find(
    (template) => formatPositions(template.positions) === formatPositions(positions),
  );

  return (
    <Screen
      title={t(crew ? 'crews.edit' : 'crews.new')}
      actions={[
        crew && { icon: 'trash-outline', label: t('crews.delete'), onPress: confirmDeletion },
      ]}
      footer={<Button label={t('crews.save')} isLoading={saving.isPending} onPress={saveCrew} />}
    >
      <ScrollBody gap="lg">
        <FormField
          control={control}
          name="name"
          rules={getFieldRules('createCrew', 'name')}
          label={t('crews.name')}
          placeholder={t('crews.namePlaceholder')}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        {crew ? null : (
          <Field label={t('crews.template')}>
            <ResourceChips
              resources={templates}
              selectedId={matchingTemplate?.id}
              onSelect={(template) =>
                form.setValue('positions', template.positions, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          </Field>
        )}
        <FormField
          control={control}
          name="positions"
          rules={{ required: t('resource.required') }}
          input={PositionsField}
          label={t('resource.positions')}
        />
        <FormField
          control={control}
          name="users"
          input={CrewMembersField}
          companyId={companyId}
          crewId={crewId}
          positions={positions}
        />
      </ScrollBody>
    </Screen>
  );
}
