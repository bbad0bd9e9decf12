import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Icon, ListRow, OptionSheet, RowGroup } from '../../../components';
import { useAccount } from '../../../queries/accountQueries';

/** Shows who a post appears from. `value` is a company id, or null for the user. */
export function PostAuthorField({ value, onChange }) {
  const { t } = useTranslation('feed');
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);

  const options = [
    {
      value: null,
      label: account.displayName || t('unnamedAuthor'),
      description: t('create.yourself'),
      leading: <Avatar user={account} />,
    },
    ...account.companies.map((company) => ({
      value: company.id,
      label: company.name,
      description: t('create.company'),
      leading: <Avatar company={company} />,
    })),
  ];
  const { label, leading } = options.find((option) => option.value === value) ?? options[0];
  const pickerProps = options.length > 1 && {
    'aria-label': `${t('create.postAs')}: ${label}`,
    trailing: <Icon name="chevron-down" size={18} color="muted" />,
    onPress: () => setIsOpen(true),
  };

  return (
    <>
      <RowGroup>
        <ListRow leading={leading} title={label} subtitle={t('create.audience')} {...pickerProps} />
      </RowGroup>
      {isOpen ? (
        <OptionSheet
          title={t('create.postAs')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
