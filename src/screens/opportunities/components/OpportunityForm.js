import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormField,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SegmentedControl,
  SwitchRow,
} from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useClientRequestId } from '../../../hooks/useClientRequestId';
import { useUnsavedChangesPrompt } from '../../../hooks/useUnsavedChangesPrompt';
import { useSaveOpportunity, useTimeZoneLookup } from '../../../queries/opportunityQueries';
import { showToast } from '../../../store/toastStore';
import { getFieldRules } from '../../../utils/fieldRules';
import { buildOpportunityChanges, buildOpportunityInput } from '../opportunityForm';
import { OpeningsSection } from './OpeningsSection';
import { ReportSection } from './ReportSection';
import { ScheduleSection } from './ScheduleSection';

const KINDS = ['job', 'training', 'event'];

/** Edits `saved`, or creates an opportunity of `companyId` without it. */
export function OpportunityForm({ title, companyId, saved, defaultValues }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const clientRequestId = useClientRequestId();
  const findTimeZone = useTimeZoneLookup();
  const form = useForm({ defaultValues });
  const { control } = form;
  const [opened] = useState(saved);
  const [kind, isUrgent] = useWatch({ control, name: ['kind', 'urgent'] });
  const closeForm = useUnsavedChangesPrompt(form.formState.isDirty);
  const isPublished = Boolean(saved) && saved.status !== 'draft';

  async function buildInput({ values, status }) {
    const timeZone = await findTimeZone(values.location);
    const reportTimeZone = await findTimeZone(values.reportLocation ?? values.location);
    const timeZones = { timeZone, reportTimeZone };
    return opened
      ? { ...buildOpportunityChanges(values, timeZones, opened), status }
      : { ...buildOpportunityInput(values, timeZones), status, companyId, clientRequestId };
  }

  const saving = useSaveOpportunity(saved?.id, {
    form,
    buildInput,
    successMessage: ({ status }) =>
      t(isPublished || status === 'draft' ? 'edit.saved' : 'detail.published'),
    onSuccess: ({ id: opportunityId }) =>
      closeForm(
        saved ? undefined : () => navigation.replace(SCREENS.OPPORTUNITY_DETAIL, { opportunityId }),
      ),
  });

  function getSaveProps(status) {
    return {
      isLoading: saving.isPending && saving.variables.status === status,
      onPress: form.handleSubmit(
        (values) => saving.mutate({ values, status }),
        // The first invalid field can be a picker, which does not scroll into view.
        () => showToast(t('edit.checkFields'), { icon: 'alert-circle' }),
      ),
    };
  }

  const footer = isPublished ? (
    <Button label={t('actions.save')} {...getSaveProps('open')} />
  ) : (
    <Row align="stretch">
      <Button flex={1} variant="secondary" label={t('edit.saveDraft')} {...getSaveProps('draft')} />
      <Button flex={1} label={t('detail.publish')} {...getSaveProps('open')} />
    </Row>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScrollBody>
        <FormField
          control={control}
          name="kind"
          input={SegmentedControl}
          label={t('edit.kind')}
          options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        />
        <FormField
          control={control}
          name="title"
          rules={getFieldRules('createOpportunity', 'title')}
          label={t('edit.title')}
          placeholder={t(`edit.titlePlaceholder.${kind}`)}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <FormField
          control={control}
          name="description"
          rules={getFieldRules('createOpportunity', 'description', { isRequired: false })}
          label={t('edit.description')}
          isOptional
          multiline
        />
        <RowGroup>
          <FormField
            control={control}
            name="urgent"
            input={SwitchRow}
            leading={<IconTile icon="flash" tone="danger" />}
            title={t('edit.urgent')}
            subtitle={t('edit.urgentHint')}
          />
        </RowGroup>
        <ScheduleSection form={form} allowsPastEnd={isPublished} />
        <OpeningsSection control={control} />
        {isUrgent ? <ReportSection control={control} /> : null}
      </ScrollBody>
    </Screen>
  );
}
