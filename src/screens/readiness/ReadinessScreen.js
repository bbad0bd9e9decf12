import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, getVisibleData, QueryList, Screen } from '../../components';
import { SCREENS } from '../../constants/screens';
import { usePlatform } from '../../hooks/usePlatform';
import { useReadiness, useRemindMembers } from '../../queries/readinessQueries';
import { MemberIssuesRow } from './components/MemberIssuesRow';
import { ReadinessSummary } from './components/ReadinessSummary';

function ReadinessEmptyState({ counts, onInvite }) {
  const { t } = useTranslation('readiness');
  if (counts.active === 0) {
    return (
      <EmptyState
        icon="people"
        title={t('noMembersTitle')}
        message={t('noMembersMessage')}
        actions={[{ label: t('invite'), onPress: onInvite }]}
      />
    );
  }
  return counts.ready === counts.active ? (
    <EmptyState icon="shield-checkmark" title={t('readyTitle')} message={t('readyMessage')} />
  ) : (
    <EmptyState
      isCompact
      icon="funnel"
      title={t('noMatchesTitle')}
      message={t('noMatchesMessage')}
    />
  );
}

export function ReadinessScreen({ navigation, route }) {
  const { companyId } = route.params;
  const { t } = useTranslation('readiness');
  const { haptics } = usePlatform();
  const [issueType, setIssueType] = useState();
  const query = useReadiness(companyId);
  const reminder = useRemindMembers(companyId, {
    successMessage: ({ remindedCount }) =>
      remindedCount > 0 ? t('reminded', { count: remindedCount }) : t('alreadyReminded'),
    onSuccess: () => haptics.notifySuccess(),
  });

  const counts = getVisibleData(query)?.counts;
  const attentionCount = counts ? counts.active - counts.ready : 0;
  // A complete list is filtered on the phone, which works without signal.
  const filteredQuery = useReadiness(companyId, query.hasNextPage ? issueType : undefined);
  const members = filteredQuery.data?.items.filter(
    ({ issues }) => !issueType || issues.some(({ type }) => type === issueType),
  );

  return (
    <Screen
      title={t('title')}
      query={query}
      footer={
        attentionCount > 0 ? (
          <Button
            icon="notifications"
            label={t('remindAll', { count: attentionCount })}
            isLoading={reminder.isPending}
            onPress={() => reminder.mutate()}
          />
        ) : null
      }
    >
      <QueryList
        query={filteredQuery}
        items={members}
        keyExtractor={({ userId }) => userId}
        renderItem={(member) => <MemberIssuesRow member={member} />}
        header={
          attentionCount > 0 ? (
            <ReadinessSummary
              counts={counts}
              issueType={issueType}
              onIssueTypeChange={setIssueType}
            />
          ) : null
        }
        empty={
          <ReadinessEmptyState
            counts={counts}
            onInvite={() => navigation.navigate(SCREENS.INVITE, { companyId })}
          />
        }
      />
    </Screen>
  );
}
