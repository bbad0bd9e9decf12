import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useRef } from 'react';
import { i18n } from '../i18n';
import { translateError } from '../i18n/translateError';
import { showToast } from '../store/toastStore';
import { showErrorToast } from '../utils/showErrorToast';

/** Shows the error under the form's fields that it names. Returns false when it names none. */
function showFieldErrors(form, error) {
  const names = Object.keys(error.fields ?? {}).filter((name) => name in form.getValues());
  const message =
    error.code === 'validation_failed' ? i18n.t('validation.invalid') : translateError(error);
  names.forEach((name, index) => form.setError(name, { message }, { shouldFocus: index === 0 }));
  return names.length > 0;
}

/**
 * A write. It fails at once without a network. While one is pending, `mutate` ignores the same
 * variables (a double tap) and sends different ones after it. Afterwards every query is stale: the
 * visible screen refetches now and the others when they are shown.
 *
 * @param {object} options
 * @param {(variables: any) => Promise<any>} options.mutationFn
 * @param {(result: any, variables: any) => unknown} [options.updateCache] Awaited before onSuccess.
 * @param {(result: any, variables: any) => void} [options.onSuccess]
 * @param {string | ((result: any) => string)} [options.successMessage] Shown as a toast.
 * @param {import('react-hook-form').UseFormReturn} [options.form] Receives field errors.
 * @param {(error: Error, variables: any) => boolean | void} [options.onError] Returns true when it
 *   has shown the error; otherwise a toast does.
 */
export function useApiMutation({
  mutationFn,
  updateCache,
  onSuccess,
  successMessage,
  form,
  onError,
}) {
  const queryClient = useQueryClient();
  const scopeId = useId();
  const pendingVariablesRef = useRef([]);

  const mutation = useMutation({
    scope: { id: scopeId },
    mutationFn: (variables) => mutationFn(variables),
    onSuccess: async (result, variables) => {
      await updateCache?.(result, variables);
      if (successMessage) {
        showToast(typeof successMessage === 'function' ? successMessage(result) : successMessage);
      }
      onSuccess?.(result, variables);
    },
    onError: (error, variables) => {
      if (onError?.(error, variables) === true) return;
      if (form && showFieldErrors(form, error)) return;
      showErrorToast(error, () => mutate(variables));
    },
    onSettled: (_result, error) => {
      pendingVariablesRef.current.shift();
      // A 400 changed nothing; a conflict or a timeout means that the screen may be outdated.
      if (error?.status !== 400 && error?.code !== 'offline') queryClient.invalidateQueries();
    },
  });

  function mutate(variables) {
    const pendingVariables = pendingVariablesRef.current;
    if (pendingVariables.length > 0 && hashKey(pendingVariables.slice(-1)) === hashKey([variables]))
      return;
    pendingVariables.push(variables);
    mutation.mutate(variables);
  }

  const { isPending, variables, error, data, reset } = mutation;
  return { mutate, isPending, variables, error, data, reset };
}
