import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, ScrollBody, Section, Text } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { getRosterExportPath } from '../../../services/rosterService';
import { getToday } from '../../../utils/dates';
import { useFileActions } from '../../media/hooks/useFileActions';

export function InviteOptions({ companyId }) {
  const { t } = useTranslation('invites');
  const navigation = useNavigation();
  const { shareDownload } = useFileActions();

  const exportRoster = () =>
    shareDownload({
      path: getRosterExportPath(companyId),
      fileName: `${t('export.fileName')}-${getToday()}`,
      mimeType: 'text/csv',
    });

  return (
    <ScrollBody>
      <Text variant="secondary">{t('invite.searchHint')}</Text>
      <Section icon="people-outline" title={t('invite.wholeCrew')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="document-text-outline" />}
            title={t('invite.importTitle')}
            subtitle={t('invite.importHint')}
            onPress={() => navigation.navigate(SCREENS.ROSTER_IMPORT, { companyId })}
          />
          <ListRow
            leading={<IconTile icon="keypad-outline" />}
            title={t('invite.codeTitle')}
            subtitle={t('invite.codeHint')}
            onPress={() => navigation.navigate(SCREENS.JOIN_CODE, { companyId })}
          />
        </RowGroup>
      </Section>
      <Section icon="folder-open-outline" title={t('export.section')}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="share-outline" tone="neutral" />}
            title={t('export.title')}
            subtitle={t('export.hint')}
            onPress={exportRoster}
          />
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
