import { useTranslation } from 'react-i18next';
import { Column, TextField } from '../../../components';
import { useAccount } from '../../../queries/accountQueries';
import { PHONE_INPUT_PROPS } from '../phoneInput';
import { SwitchField } from './SwitchField';

/**
 * The switch that shares the phone number with a company, and a number field while the account has
 * none. `value` is `{ sharePhone, phone }`; usePhoneSharing provides it, `onChange` and `error`.
 */
export function PhoneSharingField({ companyName, value, onChange, error }) {
  const { t } = useTranslation('profile');
  const { phone } = useAccount();

  return (
    <Column>
      <SwitchField
        title={t('phone.share')}
        subtitle={t(phone ? 'phone.shareNumber' : 'phone.shareDescription', {
          companyName,
          phone,
        })}
        value={value.sharePhone}
        onChange={(sharePhone) => onChange({ ...value, sharePhone })}
      />

      {value.sharePhone && !phone ? (
        <TextField
          {...PHONE_INPUT_PROPS}
          label={t('phone.label')}
          enterKeyHint="done"
          value={value.phone}
          error={error}
          onChange={(text) => onChange({ ...value, phone: text })}
        />
      ) : null}
    </Column>
  );
}
