import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useLinks } from '../../../hooks/useLinks';
import { useAccount } from '../../../queries/accountQueries';

/**
 * Texts each of `phones` separately, because a group message shows every number to all of its
 * recipients. iOS reports a sent message, so the next one opens by itself; on Android each press
 * opens the next. Once all have been texted, it starts over.
 */
export function TextUnseenButton({ opportunity, phones }) {
  const { t } = useTranslation('offers');
  const { composeSms } = useLinks();
  const company = useAccount().companies.find(({ id }) => id === opportunity.companyId);
  const [textedPhones, setTextedPhones] = useState([]);
  const [isComposing, setIsComposing] = useState(false);
  const untextedPhones = phones.filter((phone) => !textedPhones.includes(phone));
  const isRepeat = untextedPhones.length === 0;
  const recipientPhones = isRepeat ? phones : untextedPhones;

  async function textRecipients() {
    const message = t('live.sms', { companyName: company?.name, title: opportunity.title });
    if (isRepeat) setTextedPhones([]);
    setIsComposing(true);
    for (const phone of recipientPhones) {
      const result = await composeSms(phone, message);
      if (result === 'sent' || result === 'unknown') {
        setTextedPhones((current) => [...current, phone]);
      }
      if (result !== 'sent') break;
    }
    setIsComposing(false);
  }

  return (
    <Button
      variant="secondary"
      icon="chatbubble-outline"
      label={t(isRepeat ? 'live.textAgain' : 'live.textUnseen', { count: recipientPhones.length })}
      flex={1}
      isLoading={isComposing}
      onPress={textRecipients}
    />
  );
}
