import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Column,
  IconText,
  ListRow,
  Screen,
  ScrollBody,
  Text,
  TextField,
} from '../../components';
import { JOIN_CODE_LENGTH } from '../../constants/generated/limits';
import { TABS } from '../../constants/screens';
import { useFormat } from '../../hooks/useFormat';
import { useOpenTab } from '../../hooks/useOpenTab';
import { translateError } from '../../i18n/translateError';
import { useCreateJoinRequest, useJoinCodeCompany } from '../../queries/membershipQueries';
import { setPreferences } from '../../store/preferenceStore';
import { PhoneSharingField } from '../profile/components/PhoneSharingField';
import { usePhoneSharing } from '../profile/hooks/usePhoneSharing';
import { parseJoinCode } from './joinCodes';

function JoinForm({ initialText }) {
  const { t } = useTranslation('invites');
  const { formatRegion } = useFormat();
  const openTab = useOpenTab();
  const [text, setText] = useState(initialText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const code = parseJoinCode(text);
  const isComplete = code.length === JOIN_CODE_LENGTH;
  const lookup = useJoinCodeCompany(isComplete ? code : null);
  const company = lookup.data;
  const phoneSharing = usePhoneSharing();
  const request = useCreateJoinRequest({
    successMessage: ({ status }) =>
      t(status === 'active' ? 'rosters:invite.accepted' : 'join.requested', {
        companyName: company.name,
      }),
    onSuccess: () => {
      setPreferences({ activeCompanyId: null });
      openTab(TABS.ROSTERS);
    },
  });

  function submit() {
    setWasSubmitted(true);
    if (company) phoneSharing.submit((choices) => request.mutate({ code, ...choices }));
    else if (isComplete) lookup.refetch();
  }

  const lengthError =
    wasSubmitted && !isComplete ? t('join.incomplete', { count: JOIN_CODE_LENGTH }) : undefined;
  const isBusy = lookup.isFetching || phoneSharing.isPending || request.isPending;

  return (
    <Screen
      title={t('join.title')}
      footer={<Button label={t('join.ask')} isLoading={isBusy} onPress={submit} />}
    >
      <ScrollBody gap="lg">
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {t('join.heading')}
          </Text>
          <Text color="secondary">{t('join.message')}</Text>
        </Column>
        <TextField
          label={t('join.label')}
          icon="keypad-outline"
          placeholder="ABCD-2345"
          autoFocus={!initialText}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          error={lookup.error ? translateError(lookup.error) : lengthError}
          value={text}
          onChange={setText}
        />
        {company ? (
          <>
            <Card isPadded={false} isHighlighted>
              <ListRow
                leading={<Avatar company={company} />}
                title={company.name}
                subtitle={formatRegion(company.region)}
              />
            </Card>
            <PhoneSharingField companyName={company.name} {...phoneSharing.fieldProps} />
            <IconText icon="lock-closed-outline">{t('rosters:membership.privacy')}</IconText>
          </>
        ) : null}
      </ScrollBody>
    </Screen>
  );
}

export function JoinRosterScreen({ route }) {
  const linkedCode = route.params?.code ?? '';
  // The key restarts the form when another link opens this screen.
  return <JoinForm key={linkedCode} initialText={linkedCode} />;
}
