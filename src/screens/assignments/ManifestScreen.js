import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  EmptyState,
  getVisibleData,
  IconText,
  QueryList,
  Row,
  Screen,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useManifest } from '../../queries/manifestQueries';
import { getManifestFilePath } from '../../services/manifestService';
import { buildSection } from '../../utils/buildSection';
import { useFileActions } from '../media/hooks/useFileActions';
import { getReportTimeZone } from '../offers/offerTime';
import { GuestSheet } from './components/GuestSheet';
import { ManifestRow } from './components/ManifestRow';
import { OrderDetails } from './components/OrderDetails';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };
const NEW_GUEST = {};

function OrderCard({ manifest: { title, companyName, opportunity } }) {
  const { formatDateTime, formatSchedule } = useFormat();
  const { incidentNumber, requestNumber, location, reportLocation, reportAt } = opportunity;
  const details = {
    incidentNumber,
    requestNumber,
    location: location.label,
    reportTo: reportLocation?.label,
    reportTime: reportAt && formatDateTime(reportAt, getReportTimeZone(opportunity)),
    dates: formatSchedule(opportunity),
  };
  return (
    <Card>
      <Column gap="none">
        <Text variant="label" color="secondary">
          {companyName}
        </Text>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Column>
      <OrderDetails details={details} />
    </Card>
  );
}

function ShareButton({ manifest, format, ...buttonProps }) {
  const { t } = useTranslation('assignments');
  const { shareDownload, isDownloading } = useFileActions();
  const shareFile = () =>
    shareDownload({
      path: getManifestFilePath(manifest.opportunity.id, format),
      fileName: `${t('manifest.title')} ${manifest.title}`,
      mimeType: MIME_TYPES[format],
    });
  return <Button isLoading={isDownloading} onPress={shareFile} {...buttonProps} />;
}

export function ManifestScreen({ route }) {
  const { opportunityId } = route.params;
  const { t } = useTranslation('assignments');
  const query = useManifest(opportunityId);
  const manifest = getVisibleData(query);
  const [editedGuest, setEditedGuest] = useState(null);

  const header = manifest && (
    <Column gap="sm">
      <OrderCard manifest={manifest} />
      <IconText icon="information-circle-outline" color="muted">
        {t('manifest.notice')}
      </IconText>
    </Column>
  );
  const addAction = { label: t('manifest.addGuest'), onPress: () => setEditedGuest(NEW_GUEST) };
  const rows = manifest?.rows ?? [];
  const peopleSection = {
    icon: 'people-outline',
    title: t('manifest.people', { count: rows.length }),
    action: addAction,
  };
  const footer = (
    <Row gap="md" align="stretch">
      <ShareButton
        manifest={manifest}
        format="csv"
        variant="secondary"
        flex={2}
        label={t('manifest.shareCsv')}
      />
      <ShareButton
        manifest={manifest}
        format="pdf"
        icon="share-outline"
        flex={3}
        label={t('manifest.sharePdf')}
      />
    </Row>
  );

  return (
    <Screen title={t('manifest.title')} query={query} footer={rows.length > 0 ? footer : null}>
      <QueryList
        query={query}
        header={header}
        items={buildSection('people', peopleSection, rows)}
        renderItem={(row) => <ManifestRow row={row} onEditGuest={setEditedGuest} />}
        empty={
          <EmptyState
            isCompact
            icon="document-text"
            title={t('manifest.emptyTitle')}
            message={t('manifest.emptyMessage')}
            actions={[addAction]}
          />
        }
      />
      {editedGuest ? (
        <GuestSheet
          opportunityId={opportunityId}
          guest={editedGuest}
          onClose={() => setEditedGuest(null)}
        />
      ) : null}
    </Screen>
  );
}
