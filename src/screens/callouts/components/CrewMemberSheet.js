import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Chip, ChipRow, SelectableRow } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCrews } from '../../../queries/crewQueries';
import { useRoster } from '../../../queries/rosterQueries';
import { joinDetails } from '../../../utils/text';
import { describePositions } from '../../rosters/memberPositions';
import { MemberSheet } from './MemberSheet';

/** Chooses a crew's `users` from the roster, with a filter for each of its `positions`. */
export function CrewMemberSheet({ companyId, crewId, positions, users, onChange, onClose }) {
  const { t } = useTranslation('callouts');
  const [searchText, setSearchText] = useState('');
  const [certification, setCertification] = useState();
  const search = useDebouncedValue(searchText.trim() || undefined);
  const query = useRoster(companyId, { status: 'active', certification, search });
  const otherCrews = useCrews(companyId).data?.items.filter(({ id }) => id !== crewId) ?? [];

  function renderMember({ user, name, positions: heldPositions }) {
    const otherUsers = users.filter(({ id }) => id !== user.id);
    const isSelected = otherUsers.length < users.length;
    const otherCrew = otherCrews.find(({ memberIds }) => memberIds.includes(user.id));
    return (
      <SelectableRow
        leading={<Avatar user={user} />}
        title={name}
        subtitle={describePositions(heldPositions, t)}
        badge={otherCrew ? <Badge icon="people" label={otherCrew.name} /> : null}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? otherUsers : [...users, user])}
      />
    );
  }

  const filters = [{ label: t('picker.allPositions') }].concat(
    positions.map(({ code, count }) => ({ code, label: joinDetails(code, count) })),
  );

  return (
    <MemberSheet
      title={t('crews.chooseMembers')}
      filters={
        <ChipRow>
          {filters.map(({ code, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={code === certification}
              onPress={() => setCertification(code)}
            />
          ))}
        </ChipRow>
      }
      selectedCount={users.length}
      query={query}
      renderItem={renderMember}
      onSearch={setSearchText}
      onClose={onClose}
    />
  );
}
