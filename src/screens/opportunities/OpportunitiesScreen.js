import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components';
import { useActiveCompany } from '../../queries/accountQueries';
import { CompanySwitch } from '../rosters/components/CompanySwitch';
import { Board } from './components/Board';
import { CompanyPostings } from './components/CompanyPostings';

const SCOPES = ['ours', 'board'];

export function OpportunitiesScreen() {
  const { t } = useTranslation('opportunities');
  const company = useActiveCompany();
  const [scope, setScope] = useState('ours');
  if (!company) return <Board />;

  const scopeOptions = SCOPES.map((value) => ({ value, label: t(`company.${value}`) }));
  const adminProps = {
    eyebrow: <CompanySwitch company={company} />,
    scopeControl: (
      <SegmentedControl
        label={t('company.scope')}
        options={scopeOptions}
        value={scope}
        onChange={setScope}
      />
    ),
  };
  return scope === 'ours' ? (
    <CompanyPostings companyId={company.id} {...adminProps} />
  ) : (
    <Board {...adminProps} />
  );
}
