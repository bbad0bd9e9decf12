import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  EmptyState,
  ListRow,
  PickerField,
  QueryList,
  SearchField,
  Sheet,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRoster } from '../../../queries/rosterQueries';
import { useUserProfile } from '../../../queries/userQueries';
import { joinDetails } from '../../../utils/text';

function MemberList({ companyId, onSelect }) {
  const { t } = useTranslation('gear');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useRoster(companyId, { status: 'active', search });

  const renderMember = ({ userId, user, name, positions }) => (
    <ListRow
      leading={<Avatar user={user} />}
      title={name}
      subtitle={joinDetails(
        ...positions.filter(({ isTrainee }) => !isTrainee).map(({ code }) => code),
      )}
      onPress={() => onSelect({ userId, name })}
    />
  );

  return (
    <QueryList
      query={query}
      header={
        <SearchField
          placeholder={t('issue.searchMembers')}
          value={searchText}
          onChange={setSearchText}
        />
      }
      renderItem={renderMember}
      empty={
        <EmptyState
          isCompact
          icon="people"
          title={t('issue.noMembersTitle')}
          message={t('issue.noMembersMessage')}
        />
      }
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
        <Sheet
          title={fieldProps.label}
          isTall
          isScrollable={false}
          onClose={() => setIsOpen(false)}
        >
          <MemberList companyId={companyId} onSelect={selectMember} />
        </Sheet>
      ) : null}
    </>
  );
}
