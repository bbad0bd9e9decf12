import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, ScrollBody } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useUnsavedChangesPrompt } from '../../../hooks/useUnsavedChangesPrompt';
import { useDeleteCertification, useSaveCertification } from '../../../queries/profileQueries';
import { confirmAction } from '../../../store/overlayStore';
import { suggestLowerCodes } from '../certificationSuggestions';
import { CertificationFields } from './CertificationFields';

const TRAINEE_SUFFIX = '(T)';
const EMPTY_VALUES = {
  name: '',
  isTrainee: false,
  issuedOn: null,
  expiresOn: null,
  addsLowerCodes: false,
  issuer: '',
  card: null,
};

function buildFormValues(certification, formatCertification) {
  const { name, code, isTrainee, issuedOn, expiresOn, issuer, fileKey, mimeType } = certification;
  return {
    name: code ?? name,
    // A name outside the catalog keeps its own trainee suffix.
    isTrainee: isTrainee && code !== null,
    issuedOn,
    expiresOn,
    issuer,
    card: fileKey && { fileKey, mimeType, fileName: formatCertification(code ?? name) },
  };
}

function buildInput(
  { name, isTrainee, issuedOn, expiresOn, issuer, card, addsLowerCodes },
  lowerCodes,
) {
  return {
    name: isTrainee ? name + TRAINEE_SUFFIX : name,
    issuedOn,
    expiresOn,
    issuer,
    fileKey: card?.fileKey ?? null,
    ...(addsLowerCodes && { lowerCodes }),
  };
}

function DeleteCertificationButton({ certificationId, onDeleted }) {
  const { t } = useTranslation('profile');
  const deletion = useDeleteCertification({
    successMessage: t('certification.deleted'),
    onSuccess: onDeleted,
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('certification.deleteTitle'),
      message: t('certification.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(certificationId);
  }

  return (
    <Button
      variant="destructiveLink"
      icon="trash-outline"
      label={t('certification.delete')}
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

/** Edits `certification` or, without one, adds a certification that starts as `initialName`. */
export function CertificationForm({ certification, initialName = '', heldCertifications }) {
  const { t } = useTranslation('profile');
  const { formatCertification } = useFormat();
  const form = useForm({
    defaultValues: certification
      ? buildFormValues(certification, formatCertification)
      : { ...EMPTY_VALUES, name: initialName },
  });
  const { isDirty } = form.formState;
  const values = useWatch({ control: form.control });
  const [isUploading, setIsUploading] = useState(false);
  const closeForm = useUnsavedChangesPrompt(isDirty || isUploading);
  const save = useSaveCertification(certification?.id, {
    form,
    successMessage: t('certification.saved'),
    onSuccess: () => closeForm(),
  });

  const lowerCodes = certification ? [] : suggestLowerCodes(values, heldCertifications);
  const verifyingCompanyNames = certification?.verifications
    .map(({ company }) => company.name)
    .join(', ');
  const submit = form.handleSubmit((submittedValues) => {
    // The form normalizes the name, so saving it unchanged could clear the verifications.
    if (isDirty) save.mutate(buildInput(submittedValues, lowerCodes));
    else closeForm();
  });

  return (
    <Screen
      title={t(certification ? 'certification.editTitle' : 'certification.addTitle')}
      footer={
        <Button
          label={t('actions.save')}
          isLoading={save.isPending}
          isDisabled={isUploading}
          onPress={submit}
        />
      }
    >
      <ScrollBody gap="lg">
        {verifyingCompanyNames ? (
          <Notice
            tone="success"
            icon="checkmark-circle-outline"
            title={t('certification.verifiedBy', { companyNames: verifyingCompanyNames })}
            message={t('certification.verifiedMessage')}
          />
        ) : null}
        <CertificationFields
          form={form}
          lowerCodes={lowerCodes}
          onUploadingChange={setIsUploading}
        />
        {certification ? (
          <DeleteCertificationButton
            certificationId={certification.id}
            onDeleted={() => closeForm()}
          />
        ) : null}
      </ScrollBody>
    </Screen>
  );
}
