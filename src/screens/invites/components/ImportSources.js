import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  IconText,
  IconTile,
  Notice,
  Row,
  ScrollBody,
  Text,
  TextField,
} from '../../../components';

export function ImportSources({ text, errors, isReadingFile, onTextChange, onChooseFile }) {
  const { t } = useTranslation('invites');
  return (
    <ScrollBody gap="lg">
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile icon="document-text-outline" size={44} />
          <Column gap="xs" fill>
            <Text role="heading" variant="cardTitle">
              {t('import.fileTitle')}
            </Text>
            <Text variant="secondary">{t('import.fileHint')}</Text>
          </Column>
        </Row>
        {errors.file ? <Notice tone="danger" icon="alert-circle" message={errors.file} /> : null}
        <Button
          icon="folder-open-outline"
          label={t('import.chooseFile')}
          isLoading={isReadingFile}
          onPress={onChooseFile}
        />
      </Card>
      <TextField
        label={t('import.pasteLabel')}
        hint={t('import.pasteHint')}
        placeholder={'ana@example.com\nluis@example.com'}
        error={errors.text}
        value={text}
        onChange={onTextChange}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
      <IconText icon="eye-outline">{t('import.previewHint')}</IconText>
    </ScrollBody>
  );
}
