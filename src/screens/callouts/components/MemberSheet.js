import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryList, SearchField, Sheet } from '../../../components';

// The text is held inside the sheet's portal, where a value passed from the screen arrives late.
function MemberSearch({ onSearch }) {
  const { t } = useTranslation('offers');
  const [text, setText] = useState('');

  function changeText(newText) {
    setText(newText);
    onSearch(newText);
  }

  return <SearchField placeholder={t('selection.search')} value={text} onChange={changeText} />;
}

/**
 * A searchable sheet for choosing members. With `selectedCount` it is a multiple choice that ends
 * with a Done button. Other props go to its QueryList.
 */
export function MemberSheet({ title, filters, selectedCount, onSearch, onClose, ...listProps }) {
  const { t } = useTranslation('callouts');
  return (
    <Sheet
      title={title}
      isTall
      isScrollable={false}
      header={
        <>
          <MemberSearch onSearch={onSearch} />
          {filters}
        </>
      }
      footer={
        selectedCount === undefined ? null : (
          <Button label={t('picker.done', { count: selectedCount })} onPress={onClose} />
        )
      }
      onClose={onClose}
    >
      <QueryList
        keyExtractor={({ userId }) => userId}
        empty={
          <EmptyState
            isCompact
            icon="search"
            title={t('picker.emptyTitle')}
            message={t('picker.emptyMessage')}
          />
        }
        {...listProps}
      />
    </Sheet>
  );
}
