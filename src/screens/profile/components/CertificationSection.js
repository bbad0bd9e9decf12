import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup, Section } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useFileActions } from '../../media/hooks/useFileActions';
import { sortCertifications } from '../certificationDisplay';
import { CertificationRow } from './CertificationRow';
import { EmptyRow } from './EmptyRow';

const COLLAPSED_ROW_COUNT = 4;

/** A row opens the editor for the owner, and the attached card for an admin who may see it. */
export function CertificationSection({ certifications, isOwn }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { openFile } = useFileActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const rowCount = isExpanded ? certifications.length : COLLAPSED_ROW_COUNT;

  function openEditor(certificationId) {
    // The saved certification can sort below the collapsed rows.
    setIsExpanded(true);
    navigation.navigate(SCREENS.CERTIFICATION_EDIT, { certificationId });
  }

  function getPressHandler({ id, name, fileKey, mimeType }) {
    if (isOwn) return () => openEditor(id);
    return fileKey ? () => openFile({ fileKey, mimeType, fileName: name }) : undefined;
  }

  const addAction = {
    label: t('actions.add'),
    'aria-label': t('certification.addTitle'),
    onPress: () => openEditor(),
  };
  const emptyRowProps = isOwn
    ? {
        title: t('view.noOwnCertifications'),
        subtitle: t('view.noOwnCertificationsMessage'),
        onPress: addAction.onPress,
      }
    : { title: t('view.noCertifications') };

  return (
    <Section
      icon="ribbon-outline"
      title={t('view.certifications')}
      action={isOwn ? addAction : undefined}
    >
      <RowGroup>
        {sortCertifications(certifications)
          .slice(0, rowCount)
          .map((certification) => (
            <CertificationRow
              key={certification.id}
              certification={certification}
              onPress={getPressHandler(certification)}
            />
          ))}
        {certifications.length > rowCount ? (
          <ListRow
            title={t('view.showAll', { count: certifications.length })}
            titleColor="accent"
            trailing={<Icon name="chevron-down" size={18} color="accent" />}
            onPress={() => setIsExpanded(true)}
          />
        ) : null}
        {certifications.length === 0 ? <EmptyRow icon="ribbon-outline" {...emptyRowProps} /> : null}
      </RowGroup>
    </Section>
  );
}
