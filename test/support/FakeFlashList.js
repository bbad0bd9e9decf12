import { Fragment, useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

/** Mounts every row at once. FlashList needs layout to mount rows, and FlatList uses timers. */
export function FakeFlashList({
  ref,
  data,
  renderItem,
  keyExtractor,
  ListHeaderComponent,
  ListEmptyComponent,
  ListFooterComponent,
  ...scrollViewProps
}) {
  useImperativeHandle(ref, () => ({ scrollToOffset: jest.fn() }), []);
  return (
    <ScrollView {...scrollViewProps}>
      {ListHeaderComponent}
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item, index)}>{renderItem({ item, index })}</Fragment>
      ))}
      {data.length === 0 ? ListEmptyComponent : null}
      {ListFooterComponent}
    </ScrollView>
  );
}
