import { useApiMutation } from '../hooks/useApiMutation';
import { translateError } from '../i18n/translateError';
import { requestPasswordReset, resetPassword, signIn, signUp } from '../services/authService';
import { startSession } from '../store/sessionStore';

/** Shows every error inside `form`: under the field that it concerns, or else as `errors.root`. */
function useAuthMutation({ form, ...options }) {
  function showFormError(error) {
    if (error.fields) return false;
    const name = error.code === 'invalid_credentials' ? 'password' : 'root';
    form.setError(name, { message: translateError(error) });
    return true;
  }

  return useApiMutation({ form, onError: showFormError, ...options });
}

export function useSignIn(options) {
  return useAuthMutation({ mutationFn: signIn, onSuccess: startSession, ...options });
}

export function useSignUp(options) {
  return useAuthMutation({ mutationFn: signUp, onSuccess: startSession, ...options });
}

export function useRequestPasswordReset(options) {
  return useAuthMutation({ mutationFn: requestPasswordReset, ...options });
}

export function useResetPassword(options) {
  return useAuthMutation({ mutationFn: resetPassword, onSuccess: startSession, ...options });
}
