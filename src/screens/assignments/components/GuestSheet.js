import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, FormSheet, SelectField } from '../../../components';
import { useClientRequestId } from '../../../hooks/useClientRequestId';
import { useFormat } from '../../../hooks/useFormat';
import { useDeleteGuest, useSaveGuest } from '../../../queries/manifestQueries';
import { confirmAction } from '../../../store/overlayStore';
import { POSITIONS } from '../../../utils/catalog';
import { getFieldRules } from '../../../utils/fieldRules';
import { getPhoneRules, PHONE_INPUT_PROPS } from '../../profile/phoneInput';

// These numbers are other people's, so the phone must not offer the user's own.
const PHONE_PROPS = { ...PHONE_INPUT_PROPS, autoComplete: 'off' };

function getFormValues({ name = '', positionCode = null, phone, emergencyContact }) {
  return {
    name,
    positionCode,
    phone: phone ?? '',
    contactName: emergencyContact?.name ?? '',
    contactPhone: emergencyContact?.phone ?? '',
  };
}

function buildGuest({ name, positionCode, phone, contactName, contactPhone }) {
  const emergencyContact = contactName.trim() ? { name: contactName, phone: contactPhone } : null;
  return { name, positionCode, phone: phone.trim() || null, emergencyContact };
}

/** Returns rules under which a field is required only while `otherName` is filled in. */
function getPairedRules(getRules, otherName) {
  return {
    validate: (value, values) =>
      getRules({ isRequired: values[otherName].trim() !== '' }).validate(value),
  };
}

const getContactNameRules = (options) =>
  getFieldRules('addManifestGuest', 'emergencyContact.name', options);

/** Edits the manifest row `guest`, or adds one when it has no `id`. */
export function GuestSheet({ opportunityId, guest, onClose }) {
  const { t } = useTranslation('assignments');
  const { formatCertification } = useFormat();
  const form = useForm({ defaultValues: getFormValues(guest) });
  const { control } = form;
  const clientRequestId = useClientRequestId();
  const options = { successMessage: t('guest.saved'), onSuccess: onClose };
  const saving = useSaveGuest({ opportunityId, guestId: guest.id }, { ...options, form });
  const removal = useDeleteGuest(guest.id, options);

  const positionOptions = POSITIONS.map(({ code }) => ({
    value: code,
    label: formatCertification(code),
    description: code,
  }));
  const saveGuest = form.handleSubmit((values) =>
    saving.mutate({ ...buildGuest(values), clientRequestId }),
  );

  async function removeGuest() {
    const isConfirmed = await confirmAction({
      title: t('guest.removeTitle', { name: guest.name }),
      confirmLabel: t('actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <FormSheet
      title={t(guest.id ? 'guest.editTitle' : 'guest.addTitle')}
      form={form}
      onClose={onClose}
      footer={<Button label={t('actions.save')} isLoading={saving.isPending} onPress={saveGuest} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('guest.name')}
        icon="person-outline"
        rules={getFieldRules('addManifestGuest', 'name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="positionCode"
        input={SelectField}
        label={t('guest.position')}
        icon="shield-checkmark-outline"
        isOptional
        options={positionOptions}
        onClear={() => form.setValue('positionCode', null, { shouldDirty: true })}
      />
      <FormField
        control={control}
        name="phone"
        label={t('guest.phone')}
        isOptional
        rules={getPhoneRules({ isRequired: false })}
        {...PHONE_PROPS}
      />
      <FormField
        control={control}
        name="contactName"
        label={t('guest.contactName')}
        icon="medkit-outline"
        isOptional
        rules={getPairedRules(getContactNameRules, 'contactPhone')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="contactPhone"
        label={t('guest.contactPhone')}
        isOptional
        rules={getPairedRules(getPhoneRules, 'contactName')}
        {...PHONE_PROPS}
      />
      {guest.id ? (
        <Button
          variant="destructiveLink"
          label={t('guest.remove')}
          isLoading={removal.isPending}
          onPress={removeGuest}
        />
      ) : null}
    </FormSheet>
  );
}
