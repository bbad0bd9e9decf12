import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DateField,
  FormField,
  getVisibleData,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import { useClientRequestId } from '../../hooks/useClientRequestId';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt';
import { useCreateGearItem, useGearItem, useUpdateGearItem } from '../../queries/gearQueries';
import { getFieldRules } from '../../utils/fieldRules';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { ConditionField } from './components/ConditionField';

function getFormValues({ name = '', serial, condition = 'good', dueBack = null } = {}) {
  return { name, serial: serial ?? '', condition, dueBack };
}

/** Edits `item`, or without it adds one to the company. */
function GearForm({ companyId, item }) {
  const { t } = useTranslation('gear');
  const form = useForm({ defaultValues: getFormValues(item) });
  const {
    control,
    formState: { isDirty, defaultValues },
  } = form;
  const closeForm = useUnsavedChangesPrompt(isDirty);
  const clientRequestId = useClientRequestId();
  const options = { form, onSuccess: () => closeForm() };
  const creation = useCreateGearItem(companyId, { ...options, successMessage: t('edit.added') });
  const update = useUpdateGearItem(item?.id, { ...options, successMessage: t('edit.saved') });

  const saveItem = form.handleSubmit(({ dueBack, ...fields }) => {
    if (!item) return creation.mutate({ ...fields, clientRequestId });
    return update.mutate(pickChangedFields({ ...fields, dueBack }, defaultValues));
  });

  return (
    <Screen
      title={t(item ? 'edit.editTitle' : 'edit.addTitle')}
      footer={
        <Button
          label={t('actions.save')}
          isLoading={creation.isPending || update.isPending}
          onPress={saveItem}
        />
      }
    >
      <ScrollBody gap="lg">
        <FormField
          control={control}
          name="name"
          label={t('fields.name')}
          placeholder={t('fields.namePlaceholder')}
          icon="cube-outline"
          rules={getFieldRules('createGearItem', 'name')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('serial')}
        />
        <FormField
          control={control}
          name="serial"
          label={t('fields.serial')}
          isOptional
          icon="barcode-outline"
          rules={getFieldRules('createGearItem', 'serial', { isRequired: false })}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <FormField
          control={control}
          name="condition"
          input={ConditionField}
          label={t('fields.condition')}
        />
        {item?.holder ? (
          <FormField
            control={control}
            name="dueBack"
            input={DateField}
            label={t('fields.dueBack')}
            isOptional
            placeholder={t('noDueDate')}
          />
        ) : null}
      </ScrollBody>
    </Screen>
  );
}

function ExistingGearForm({ gearItemId }) {
  const { t } = useTranslation('gear');
  const query = useGearItem(gearItemId);
  const item = getVisibleData(query);
  if (item) return <GearForm item={item} />;
  return (
    <Screen title={t('edit.editTitle')} query={query}>
      <QueryView query={query} />
    </Screen>
  );
}

export function GearEditScreen({ route }) {
  const { companyId, gearItemId } = route.params;
  return gearItemId ? (
    <ExistingGearForm gearItemId={gearItemId} />
  ) : (
    <GearForm companyId={companyId} />
  );
}
