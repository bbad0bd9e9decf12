import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  getVisibleData,
  IconTile,
  ListRow,
  QueryList,
  Row,
  RowGroup,
  Screen,
} from '../../components';
import { SCREENS } from '../../constants/screens';
import { useIncident } from '../../queries/incidentQueries';
import { buildSection } from '../../utils/buildSection';
import { joinDetails } from '../../utils/text';
import { ContactSheet } from './components/ContactSheet';
import { CrewMemberRow } from './components/CrewMemberRow';
import { CrewMemberSheet } from './components/CrewMemberSheet';
import { CrewMessages } from './components/CrewMessages';
import { ExtensionSheet } from './components/ExtensionSheet';
import { IncidentMenu } from './components/IncidentMenu';
import { IncidentSummary } from './components/IncidentSummary';
import { MessageSheet } from './components/MessageSheet';
import { useCrewActions } from './hooks/useCrewActions';
import { isActive } from './stages';

const SHEETS = {
  menu: IncidentMenu,
  contact: ContactSheet,
  message: MessageSheet,
  extension: ExtensionSheet,
};

function buildCrewItems(crew, crewActions, t) {
  const activeMembers = crew.filter(isActive);
  const formerMembers = crew.filter((member) => !isActive(member));
  const arrivedMembers = crew.filter(({ stage }) => stage === 'arrived');
  const checkInAction = {
    label: t('incident.checkInArrived', { count: arrivedMembers.length }),
    isLoading: crewActions.isCheckingIn,
    onPress: () => crewActions.setCheckedIn(arrivedMembers, true),
  };
  const activeSection = {
    icon: 'people-outline',
    title: t('incident.crew', { count: activeMembers.length }),
    action: arrivedMembers.length > 1 ? checkInAction : undefined,
  };
  const formerSection = {
    icon: 'exit-outline',
    title: t('incident.formerCrew', { count: formerMembers.length }),
  };
  return [
    ...buildSection('active', activeSection, activeMembers),
    ...buildSection('former', formerSection, formerMembers),
  ];
}

function IncidentHeader({ incident, onOpenManifest, onEditContact }) {
  const { t } = useTranslation('assignments');
  const { name, phone } = incident.contact;
  return (
    <>
      <IncidentSummary incident={incident} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="document-text-outline" />}
          title={t('manifest.title')}
          subtitle={t('manifest.description')}
          onPress={onOpenManifest}
        />
        <ListRow
          leading={<IconTile icon="call-outline" tone={phone ? 'accent' : 'warning'} />}
          title={t('contact.title')}
          subtitle={phone ? joinDetails(name, phone) : t('contact.missingPhone')}
          subtitleColor={phone ? 'secondary' : 'warning'}
          onPress={onEditContact}
        />
      </RowGroup>
    </>
  );
}

export function IncidentScreen({ navigation, route }) {
  const { opportunityId } = route.params;
  const { t } = useTranslation('assignments');
  const query = useIncident(opportunityId);
  const incident = getVisibleData(query);
  const crewActions = useCrewActions(opportunityId);
  const [sheetName, setSheetName] = useState(null);
  const [selectedOfferId, setSelectedOfferId] = useState(null);
  const OpenSheet = SHEETS[sheetName];
  const selectedMember = incident?.crew.find(({ id }) => id === selectedOfferId);

  const openScreen = (screenName) => navigation.navigate(screenName, { opportunityId });
  const menuAction = {
    icon: 'ellipsis-horizontal',
    label: t('actions.more'),
    onPress: () => setSheetName('menu'),
  };
  const offersAction = {
    label: t('incident.offers'),
    onPress: () => openScreen(SCREENS.URGENT_FILL),
  };

  const renderMember = (member) => (
    <CrewMemberRow
      member={member}
      incidentEndsAt={incident.endsAt}
      timeZone={incident.timeZone}
      reportTimeZone={incident.reportTimeZone}
      onSelect={setSelectedOfferId}
    />
  );
  const footer = (
    <Row gap="md" align="stretch">
      <Button
        variant="secondary"
        flex={2}
        label={t('extension.action')}
        onPress={() => setSheetName('extension')}
      />
      <Button
        flex={3}
        icon="chatbubble-outline"
        label={t('messages.action')}
        onPress={() => setSheetName('message')}
      />
    </Row>
  );

  return (
    <Screen
      title={t('incident.title')}
      query={query}
      actions={[incident && menuAction]}
      footer={incident?.assignedCount > 0 ? footer : null}
    >
      <QueryList
        query={query}
        items={incident && buildCrewItems(incident.crew, crewActions, t)}
        renderItem={renderMember}
        header={
          incident ? (
            <IncidentHeader
              incident={incident}
              onOpenManifest={() => openScreen(SCREENS.MANIFEST)}
              onEditContact={() => setSheetName('contact')}
            />
          ) : null
        }
        footer={incident ? <CrewMessages messages={incident.messages} /> : null}
        empty={
          <EmptyState
            isCompact
            icon="people"
            title={t('incident.emptyTitle')}
            message={t('incident.emptyMessage')}
            actions={[offersAction]}
          />
        }
      />
      {OpenSheet && incident ? (
        <OpenSheet
          incident={incident}
          crewActions={crewActions}
          onClose={() => setSheetName(null)}
        />
      ) : null}
      {selectedMember ? (
        <CrewMemberSheet
          member={selectedMember}
          crewActions={crewActions}
          onClose={() => setSelectedOfferId(null)}
        />
      ) : null}
    </Screen>
  );
}
