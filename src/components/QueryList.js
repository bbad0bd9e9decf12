import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useTheme } from '../hooks/useTheme';
import { Button } from './Button';
import { Column } from './Layout';
import { getVisibleData, QueryPlaceholder } from './QueryView';
import { RowGroupItem } from './RowGroup';
import { SectionHeader } from './Section';

// A new first row must appear at the top instead of above the visible area.
const SCROLL_ANCHORING = { disabled: true };

const getItemId = (item) => item.id;
const getItemType = (item) => (item.section ? 'section' : 'row');

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('states.loading')} color={colors.brand} />;
  }
  if (!query.isFetchNextPageError) return null;
  return <Button variant="link" label={t('actions.retry')} onPress={() => query.fetchNextPage()} />;
}

/**
 * A virtualized list with pagination, pull to refresh, and loading, error and empty states.
 *
 * @param {object} props
 * @param {object[]} [props.items] Defaults to `query.data.items`. An item `{ id, section }` renders
 *   a SectionHeader with the props in `section`.
 * @param {(item: object) => import('react').ReactNode} props.renderItem
 * @param {'rows' | 'cards'} [props.layout] 'rows' joins consecutive items into one card.
 * @param {import('react').ReactNode} [props.header] Scrolls with the list, as does `footer`.
 */
export function QueryList({
  query,
  items,
  renderItem,
  keyExtractor = getItemId,
  layout = 'rows',
  header,
  footer,
  empty,
  ...listProps
}) {
  const refreshControl = useRefreshControl(query);
  const data = getVisibleData(query);
  const rows = data ? (items ?? data.items) : [];
  const isRow = (index) => rows[index] && !rows[index].section;

  function renderRow({ item, index }) {
    if (item.section) {
      return (
        <View style={index > 0 && styles.section}>
          <SectionHeader {...item.section} />
        </View>
      );
    }
    if (layout === 'cards') return <View style={styles.card}>{renderItem(item)}</View>;
    return (
      <RowGroupItem isFirst={!isRow(index - 1)} isLast={!isRow(index + 1)}>
        {renderItem(item)}
      </RowGroupItem>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(item) => (item.section ? item.id : keyExtractor(item))}
      getItemType={getItemType}
      // The empty View adds one gap below the header, and none when the header renders nothing.
      ListHeaderComponent={
        header ? (
          <Column>
            {header}
            <View />
          </Column>
        ) : null
      }
      ListEmptyComponent={data ? empty : <QueryPlaceholder query={query} skeleton={layout} />}
      ListFooterComponent={
        <Column style={layout === 'rows' && rows.length > 0 && styles.footer}>
          <NextPageStatus query={query} />
          {footer}
        </Column>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
  section: { paddingTop: SPACING.sm },
  card: { paddingBottom: SPACING.md },
});
