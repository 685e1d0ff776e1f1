import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, InteractionManager, Platform, View } from 'react-native';
import { useColumns } from '../../hooks/useColumns';
import { tw } from '../../utils/theme';
import { containerStyle } from '../primitives/Container';
import { PageEnd } from './PageEnd';

// Without a deadline a browser draws further rows only when it is idle, so a list seems to end while it is scrolled.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

interface Props<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem' | 'ListFooterComponent'> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  footer?: ReactNode;
}

/** A long list of cards, in as many columns as the screen has room for. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  footer,
  ...props
}: Props<Item>): ReactElement {
  const columns = useColumns();
  return (
    <FlatList
      // A FlatList cannot change its number of columns once mounted.
      key={columns}
      data={items}
      numColumns={columns}
      columnWrapperStyle={columns > 1 && tw`-mx-1.5`}
      contentContainerStyle={[containerStyle(), tw`pb-8`]}
      renderItem={({ item }) => (
        <View style={[tw`pb-2.5`, columns > 1 && [tw`px-1.5`, { width: `${100 / columns}%` }]]}>
          {renderCard(item)}
        </View>
      )}
      ListFooterComponent={
        <>
          {footer}
          <PageEnd />
        </>
      }
      {...props}
    />
  );
}
