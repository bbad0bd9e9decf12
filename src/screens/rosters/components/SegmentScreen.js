import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Screen, SearchField, SegmentedControl } from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { CompanySwitch } from './CompanySwitch';

const SEGMENTS = ['members', 'crews', 'gear'];

/**
 * The frame of one segment of the admin's Rosters tab. An open search field replaces the segment
 * control and hides the footer.
 *
 * @param {object} props
 * @param {object} [props.search] The result of useSegmentSearch, with a `label` and a `placeholder`.
 */
export function SegmentScreen({
  company,
  segment,
  onSegmentChange,
  search,
  action,
  query,
  footer,
  children,
}) {
  const { t } = useTranslation('rosters');
  const isSearching = search?.isOpen;
  const searchAction = search &&
    !isSearching && { icon: 'search', label: search.label, onPress: search.open };

  return (
    <Screen
      isTab
      title={t('company.title')}
      eyebrow={<CompanySwitch company={company} />}
      actions={[searchAction, action]}
      query={query}
      footer={isSearching ? null : footer}
    >
      <View style={styles.toolbar}>
        {isSearching ? (
          <Row gap="md">
            <SearchField
              fill
              autoFocus
              placeholder={search.placeholder}
              value={search.text}
              onChange={search.setText}
            />
            <Button variant="link" label={t('actions.cancel')} onPress={search.close} />
          </Row>
        ) : (
          <SegmentedControl
            label={t('company.title')}
            options={SEGMENTS.map((value) => ({ value, label: t(`company.${value}`) }))}
            value={segment}
            onChange={onSegmentChange}
          />
        )}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
