import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, IconTile, ListRow, RowGroup, SelectableRow, Sheet } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useAccount, useActiveCompany } from '../../../queries/accountQueries';
import { setPreferences } from '../../../store/preferenceStore';

/** Switches between the worker profile and each company, or starts adding either. */
export function ContextSwitchSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const account = useAccount();
  const activeCompany = useActiveCompany();

  function switchContext(activeCompanyId) {
    onClose();
    setPreferences({ activeCompanyId });
  }

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Sheet title={t('context.title')} onClose={onClose}>
      <RowGroup>
        {account.isWorker ? (
          <SelectableRow
            role="radio"
            leading={<Avatar user={account} />}
            title={account.displayName || account.email}
            subtitle={t('context.worker')}
            isSelected={activeCompany === null}
            onPress={() => switchContext(null)}
          />
        ) : null}
        {account.companies.map((company) => (
          <SelectableRow
            key={company.id}
            role="radio"
            leading={<Avatar company={company} />}
            title={company.name}
            subtitle={t(`context.${company.role}`)}
            isSelected={company.id === activeCompany?.id}
            onPress={() => switchContext(company.id)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {account.isWorker ? null : (
          <ListRow
            leading={<IconTile icon="flame-outline" size={44} />}
            title={t('context.addWorker')}
            subtitle={t('context.addWorkerDescription')}
            onPress={() => openScreen(SCREENS.PROFILE_EDIT, { addsWorkerRole: true })}
          />
        )}
        <ListRow
          leading={<IconTile icon="business-outline" size={44} />}
          title={t('context.createCompany')}
          subtitle={t('context.createCompanyDescription')}
          onPress={() => openScreen(SCREENS.COMPANY_CREATE)}
        />
      </RowGroup>
    </Sheet>
  );
}
