import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Field, IconButton, ListRow, RowGroup } from '../../../components';
import { CrewMemberSheet } from './CrewMemberSheet';

/** A form input for a crew's user summaries. */
export function CrewMembersField({ value, onChange, companyId, crewId, positions }) {
  const { t } = useTranslation('callouts');
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Field label={t('crews.members', { count: value.length })} hint={t('crews.membersHint')}>
      <Button
        variant="secondary"
        isCompact
        icon="person-add-outline"
        label={t('crews.chooseMembers')}
        onPress={() => setIsChoosing(true)}
      />
      <RowGroup>
        {value.map((user) => (
          <ListRow
            key={user.id}
            leading={<Avatar user={user} size={32} />}
            title={user.displayName}
            action={
              <IconButton
                icon="close-circle"
                color="muted"
                label={t('crews.removeMember', { name: user.displayName })}
                onPress={() => onChange(value.filter(({ id }) => id !== user.id))}
              />
            }
          />
        ))}
      </RowGroup>
      {isChoosing ? (
        <CrewMemberSheet
          companyId={companyId}
          crewId={crewId}
          positions={positions}
          users={value}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </Field>
  );
}
