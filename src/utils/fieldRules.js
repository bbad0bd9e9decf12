import requestRules from '../constants/generated/requestRules.json';
import { i18n } from '../i18n';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Parses typed digits with a decimal point or comma, and commas between thousands. */
export function parseNumber(text) {
  const digits = String(text)
    .replace(/[$\s]|,(?=\d{3}(\D|$))/g, '')
    .replace(',', '.');
  return /^-?\d*\.?\d+$/.test(digits) ? Number(digits) : NaN;
}

function findNumberError(text, { type, minimum, maximum }) {
  const number = parseNumber(text);
  const isValid =
    number >= minimum && number <= maximum && (type === 'number' || Number.isInteger(number));
  return isValid ? undefined : i18n.t(`validation.${type}`, { minimum, maximum });
}

function findTextError(text, { minLength, maxLength, format, pattern }) {
  if (text.length < minLength) return i18n.t('validation.minLength', { count: minLength });
  if (text.length > maxLength) return i18n.t('validation.maxLength', { count: maxLength });
  if (format === 'email' && !EMAIL_PATTERN.test(text)) return i18n.t('validation.email');
  if (pattern && !new RegExp(pattern).test(text)) return i18n.t('validation.invalid');
  return undefined;
}

/** Returns the OpenAPI constraints of a request body field, such as `maxLength`. */
export function getFieldLimits(operationId, fieldPath) {
  const limits = requestRules[operationId]?.[fieldPath];
  if (!limits) throw new Error(`operation ${operationId} has no body field ${fieldPath}`);
  return limits;
}

/**
 * Returns react-hook-form rules that apply the server's constraints to a text or number input.
 * @param {{ isRequired?: boolean, message?: string }} [options] `message` replaces the text for an
 *   invalid, non-empty value.
 */
export function getFieldRules(operationId, fieldPath, { isRequired = true, message } = {}) {
  const limits = getFieldLimits(operationId, fieldPath);
  const findError = limits.type === 'string' ? findTextError : findNumberError;

  return {
    validate: (value) => {
      // The server trims every text except a password.
      const text = limits.format === 'password' ? value : String(value ?? '').trim();
      if (text === '') return isRequired ? i18n.t('validation.required') : true;
      const error = findError(text, limits);
      return error ? (message ?? error) : true;
    },
  };
}

/** Returns react-hook-form rules for a picker that needs a value. */
export function getRequiredRules() {
  return { required: i18n.t('validation.required') };
}
