import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import type { SuggestedStyle } from '../../utils/styleCatalogue';
import { StyleLink } from './StyleLink';
import { StyleTile } from './StyleTile';

const VISIBLE_TILE_COUNT = 3;

interface StyleCarouselProps {
  label: string;
  items: SuggestedStyle[];
}

/** A row of drawn styles, above the details of the selected one. */
export function StyleCarousel({ label, items }: StyleCarouselProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const selectedItem = items.find(({ id }) => id === selectedId) ?? items[0];
  return (
    <>
      <FlatList
        // Other items start from the first tile again.
        key={items.map(({ id }) => id).join()}
        horizontal
        role="radiogroup"
        aria-label={label}
        data={items}
        initialNumToRender={VISIBLE_TILE_COUNT}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.row}
        renderItem={({ item }) => (
          <StyleTile
            item={item}
            role="radio"
            aria-checked={item === selectedItem}
            onPress={() => setSelectedId(item.id)}
            style={styles.tile}
          />
        )}
      />
      {selectedItem && <StyleLink item={selectedItem} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  row: { gap: spacing.small, paddingHorizontal: spacing.screen },
  tile: { width: 138, flexGrow: 1 },
});
