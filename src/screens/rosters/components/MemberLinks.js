import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, Section } from '../../../components';
import { SCREENS } from '../../../constants/screens';

export function MemberLinks({ member }) {
  const { t } = useTranslation('rosters');
  const navigation = useNavigation();
  const { companyId, userId, status, issuedGear = [] } = member;
  const isActive = status === 'active';
  const issueGear = {
    label: t('member.issueGear'),
    onPress: () => navigation.navigate(SCREENS.GEAR_ISSUE, { companyId, userId }),
  };

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="person-outline" size={36} />}
          title={t(isActive ? 'member.profileAndEvaluations' : 'member.profile')}
          onPress={() => navigation.navigate(SCREENS.PROFILE, { userId })}
        />
        {isActive ? (
          <ListRow
            leading={<IconTile icon="time-outline" size={36} />}
            title={t('member.workHistory')}
            onPress={() => navigation.navigate(SCREENS.WORK_HISTORY, { userId })}
          />
        ) : null}
        {isActive && issuedGear.length === 0 ? (
          <ListRow
            leading={<IconTile icon="hammer-outline" size={36} />}
            title={issueGear.label}
            onPress={issueGear.onPress}
          />
        ) : null}
      </RowGroup>
      {issuedGear.length > 0 ? (
        <Section
          icon="hammer-outline"
          title={t('member.gearOut')}
          action={isActive ? { ...issueGear, label: t('gear:item.issue') } : undefined}
        >
          <RowGroup>
            {issuedGear.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                onPress={() => navigation.navigate(SCREENS.GEAR_ITEM, { gearItemId: id })}
              />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </>
  );
}
