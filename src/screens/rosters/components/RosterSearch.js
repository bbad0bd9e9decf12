import { useTranslation } from 'react-i18next';
import { Button, Row, SearchField } from '../../../components';

/** Cancel calls `onChange(null)`. */
export function RosterSearch({ value, onChange }) {
  const { t } = useTranslation('rosters');
  return (
    <Row gap="md">
      <SearchField
        fill
        autoFocus
        placeholder={t('company.searchPlaceholder')}
        value={value}
        onChange={onChange}
      />
      <Button variant="link" label={t('actions.cancel')} onPress={() => onChange(null)} />
    </Row>
  );
}
