import { useRef, useState } from 'react';
import { useAccount, useUpdateAccount } from '../../../queries/accountQueries';
import { getPhoneRules } from '../phoneInput';

/**
 * The state of a PhoneSharingField; spread `fieldProps` on it. `submit(write)` validates and saves
 * a newly typed number to the account, then calls `write({ sharePhone })`. `isPending` is true
 * during that save.
 */
export function usePhoneSharing({ sharePhone = true } = {}) {
  const account = useAccount();
  const [value, setValue] = useState({ sharePhone, phone: '' });
  const [error, setError] = useState();
  const pendingWriteRef = useRef(null);
  const phoneUpdate = useUpdateAccount({ onSuccess: () => pendingWriteRef.current() });

  function changeValue(nextValue) {
    setValue(nextValue);
    setError(undefined);
  }

  function submit(write) {
    const writeSharing = () => write({ sharePhone: value.sharePhone });
    if (!value.sharePhone || account.phone) {
      writeSharing();
      return;
    }
    const validation = getPhoneRules().validate(value.phone);
    if (validation !== true) {
      setError(validation);
      return;
    }
    pendingWriteRef.current = writeSharing;
    phoneUpdate.mutate({ phone: value.phone });
  }

  return {
    fieldProps: { value, onChange: changeValue, error },
    submit,
    isPending: phoneUpdate.isPending,
  };
}
