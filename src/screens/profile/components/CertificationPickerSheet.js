import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Column,
  EmptyState,
  IconTile,
  ListRow,
  RowGroup,
  SearchField,
  Section,
  Sheet,
} from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { getFieldLimits } from '../../../utils/fieldRules';
import { CATEGORY_ICONS, formatDistinctCode } from '../certificationDisplay';
import { isCatalogName, searchCatalog } from '../searchCatalog';

function CategorySection({ category, entries, onSelect }) {
  const { t } = useTranslation('profile');
  const format = useFormat();
  if (entries.length === 0) return null;

  return (
    <Section icon={CATEGORY_ICONS[category]} title={t(`picker.categories.${category}`)}>
      <RowGroup>
        {entries.map(({ code }) => (
          <ListRow
            key={code}
            title={format.formatCertification(code)}
            subtitle={formatDistinctCode(format, code)}
            onPress={() => onSelect(code)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function CatalogSearch({ excludedCodes, positionsOnly, onSelect }) {
  const { t } = useTranslation('profile');
  const [text, setText] = useState('');
  const typedName = text.trim();
  const entries = searchCatalog(typedName).filter(
    ({ code, category }) =>
      !excludedCodes.includes(code) && (!positionsOnly || category === 'position'),
  );
  const canUseTypedName =
    !positionsOnly &&
    typedName.length >= getFieldLimits('createCertification', 'name').minLength &&
    !isCatalogName(typedName);

  return (
    <Column gap="sm" fill style={styles.panel}>
      <SearchField placeholder={t('picker.search')} value={text} onChange={setText} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {Object.keys(CATEGORY_ICONS).map((category) => (
          <CategorySection
            key={category}
            category={category}
            entries={entries.filter((entry) => entry.category === category)}
            onSelect={onSelect}
          />
        ))}
        {canUseTypedName ? (
          <Section title={t('picker.notListed')}>
            <RowGroup>
              <ListRow
                leading={<IconTile icon="add" />}
                title={t('picker.useTypedName', { name: typedName })}
                subtitle={t('picker.typedNameHint')}
                onPress={() => onSelect(typedName)}
              />
            </RowGroup>
          </Section>
        ) : null}
        {entries.length === 0 && !canUseTypedName ? (
          <EmptyState
            isCompact
            icon="search"
            title={t('picker.noMatches')}
            message={t('picker.noMatchesMessage')}
          />
        ) : null}
      </ScrollView>
    </Column>
  );
}

/** Closes, then calls `onSelect` with a catalog code or, unless `positionsOnly`, a typed name. */
export function CertificationPickerSheet({
  title,
  excludedCodes = [],
  positionsOnly,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation('profile');

  function selectName(name) {
    onClose();
    onSelect(name);
  }

  return (
    <Sheet title={title ?? t('picker.title')} isTall isScrollable={false} onClose={onClose}>
      <CatalogSearch
        excludedCodes={excludedCodes}
        positionsOnly={positionsOnly}
        onSelect={selectName}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.lg },
  results: { gap: SPACING.sm },
});
