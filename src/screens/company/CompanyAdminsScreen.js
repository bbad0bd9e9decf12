import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Column,
  getVisibleData,
  Notice,
  QueryList,
  Row,
  Screen,
  Section,
  Text,
} from '../../components';
import { useAccount } from '../../queries/accountQueries';
import { useCompanyAdmins } from '../../queries/companyQueries';
import { AddAdminSheet } from './components/AddAdminSheet';
import { AdminRow } from './components/AdminRow';
import { LeaveCompanyRow } from './components/LeaveCompanyRow';

const getAdminKey = (admin) => admin.userId;

function AdminsHeader({ company }) {
  const { t } = useTranslation('company');
  return (
    <Column>
      <Row gap="md">
        <Avatar company={company} size={36} />
        <Column fill>
          <Text variant="cardTitle">{company.name}</Text>
        </Column>
      </Row>
      <Text variant="secondary">{t('admins.explanation')}</Text>
    </Column>
  );
}

export function CompanyAdminsScreen({ route }) {
  const { companyId } = route.params;
  const { t } = useTranslation('company');
  const account = useAccount();
  const adminsQuery = useCompanyAdmins(companyId);
  const [isAdding, setIsAdding] = useState(false);

  const admins = getVisibleData(adminsQuery)?.items;
  const company = account.companies.find(({ id }) => id === companyId);
  const isLoaded = Boolean(admins && company);
  const isOwner = isLoaded && company.role === 'owner';

  return (
    <Screen
      title={t('admins.title')}
      query={adminsQuery}
      footer={
        isOwner ? (
          <Button
            icon="person-add-outline"
            label={t('admins.add')}
            onPress={() => setIsAdding(true)}
          />
        ) : null
      }
    >
      <QueryList
        query={adminsQuery}
        items={isLoaded ? admins : []}
        keyExtractor={getAdminKey}
        header={company ? <AdminsHeader company={company} /> : null}
        renderItem={(admin) => (
          <AdminRow
            key={admin.userId}
            admin={admin}
            company={company}
            isViewer={admin.userId === account.id}
          />
        )}
        footer={
          isLoaded ? (
            <>
              {isOwner && admins.length === 1 ? (
                <Notice title={t('admins.soleTitle')} message={t('admins.soleMessage')} />
              ) : null}
              <Section icon="warning-outline" title={t('admins.leaving')}>
                <LeaveCompanyRow company={company} />
              </Section>
            </>
          ) : null
        }
      />
      {isAdding && isOwner ? (
        <AddAdminSheet
          company={company}
          adminIds={admins.map(getAdminKey)}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
    </Screen>
  );
}
