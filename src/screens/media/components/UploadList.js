import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  Text,
} from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { translateError } from '../../../i18n/translateError';

const ICONS = { photo: 'image-outline', video: 'videocam-outline', file: 'document-text-outline' };

function UploadCard({ upload }) {
  const { t } = useTranslation('media');
  const { asset, status, progress, error } = upload;

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile
          icon={error ? 'alert-circle-outline' : ICONS[asset.kind]}
          tone={error ? 'danger' : 'accent'}
        />
        <Column gap="none" fill>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {asset.fileName}
          </Text>
          {error ? (
            <Text role="alert" aria-live="polite" variant="secondary" color="danger">
              {translateError(error)}
            </Text>
          ) : (
            <Text variant="secondary">
              {t(`upload.${status}`, { percent: Math.round(100 * progress) })}
            </Text>
          )}
        </Column>
        <IconButton
          icon="close"
          color="secondary"
          label={t(error ? 'upload.dismiss' : 'upload.cancel')}
          onPress={upload.cancel}
        />
      </Row>
      {status === 'refused' ? null : (
        <View style={styles.footer}>
          {status === 'failed' ? (
            <Button
              variant="secondary"
              isCompact
              icon="refresh"
              label={t('actions.retry')}
              onPress={upload.enqueue}
            />
          ) : (
            <ProgressBar
              label={asset.fileName}
              total={1}
              segments={[{ value: progress, color: 'brand' }]}
            />
          )}
        </View>
      )}
    </Card>
  );
}

/** The progress or error of each of `useUploads`' uploads, with Cancel and Retry. */
export function UploadList({ uploads }) {
  return uploads.map((upload) => <UploadCard key={upload.id} upload={upload} />);
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  footer: { paddingRight: SPACING.sm },
});
