import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen, SearchField } from '../../components';
import { MIN_USER_SEARCH_LENGTH } from '../../constants/generated/limits';
import { SPACING } from '../../constants/tokens';
import { getFieldLimits } from '../../utils/fieldRules';
import { EmailInvite } from './components/EmailInvite';
import { InviteOptions } from './components/InviteOptions';
import { UserResults } from './components/UserResults';

export function InviteScreen({ route }) {
  const { t } = useTranslation('invites');
  const { companyId } = route.params;
  const [text, setText] = useState('');
  const search = text.trim();

  function renderBody() {
    if (search.includes('@'))
      return <EmailInvite companyId={companyId} email={search} onSent={() => setText('')} />;
    if (search.length >= MIN_USER_SEARCH_LENGTH)
      return <UserResults companyId={companyId} search={search} />;
    return <InviteOptions companyId={companyId} />;
  }

  return (
    <Screen title={t('invite.title')}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('invite.searchPlaceholder')}
          inputMode="email"
          maxLength={getFieldLimits('inviteWorker', 'email').maxLength}
          value={text}
          onChange={setText}
        />
      </View>
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
