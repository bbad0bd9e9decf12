import { useActiveCompany } from '../../queries/accountQueries';
import { CompanyRoster } from './components/CompanyRoster';
import { WorkerRosters } from './components/WorkerRosters';

export function RostersScreen() {
  const company = useActiveCompany();
  return company ? <CompanyRoster key={company.id} company={company} /> : <WorkerRosters />;
}
