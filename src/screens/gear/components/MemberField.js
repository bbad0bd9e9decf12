import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, PickerField } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRoster } from '../../../queries/rosterQueries';
import { useUserProfile } from '../../../queries/userQueries';
import { MemberSheet } from '../../callouts/components/MemberSheet';
import { describePositions } from '../../rosters/memberPositions';

function HolderSheet({ companyId, title, onSelect, onClose }) {
  const { t } = useTranslation('gear');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim() || undefined);
  const query = useRoster(companyId, { status: 'active', search });

  const renderMember = ({ userId, user, name, positions }) => (
    <ListRow
      leading={<Avatar user={user} />}
      title={name}
      subtitle={describePositions(positions, t)}
      onPress={() => onSelect({ userId, name })}
    />
  );

  return (
    <MemberSheet
      title={title}
      query={query}
      renderItem={renderMember}
      onSearch={setSearchText}
      onClose={onClose}
    />
  );
}

function ProfileNameField({ userId, ...fieldProps }) {
  return <PickerField {...fieldProps} text={useUserProfile(userId).data?.displayName} />;
}

/** Picks an active member as `{ userId, name }`. A value without `name` shows the profile's. */
export function MemberField({ companyId, value, onChange, ...fieldProps }) {
  const { t } = useTranslation('gear');
  const [isOpen, setIsOpen] = useState(false);
  const pickerProps = {
    ...fieldProps,
    icon: 'person-outline',
    placeholder: t('issue.chooseMember'),
    onPress: () => setIsOpen(true),
  };

  function selectMember(member) {
    setIsOpen(false);
    onChange(member);
  }

  return (
    <>
      {value && !value.name ? (
        <ProfileNameField userId={value.userId} {...pickerProps} />
      ) : (
        <PickerField text={value?.name} {...pickerProps} />
      )}
      {isOpen ? (
        <HolderSheet
          companyId={companyId}
          title={fieldProps.label}
          onSelect={selectMember}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
