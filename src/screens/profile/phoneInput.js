import { i18n } from '../../i18n';
import { getFieldRules } from '../../utils/fieldRules';

/** The TextField props of a phone number. */
export const PHONE_INPUT_PROPS = { icon: 'call-outline', inputMode: 'tel', autoComplete: 'tel' };

export function getPhoneRules({ isRequired = true } = {}) {
  const message = i18n.t('profile:phone.invalid');
  return getFieldRules('updateAccount', 'phone', { isRequired, message });
}
