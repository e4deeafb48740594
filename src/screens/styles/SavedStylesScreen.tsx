import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { StateView } from '../../components/StateView';
import { spacing } from '../../config/theme';
import { OfflineNotice } from '../../containers/OfflineNotice';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectSavedStyleIds } from '../../store/styles/selectors';
import { STYLE_CATALOGUE } from '../../utils/styleCatalogue';
import { StyleTile } from './StyleTile';

export function SavedStylesScreen({ navigation }: StackScreenProps<'SavedStyles'>): ReactElement {
  // Another phone's newer version can save a style that this one lacks.
  const items = useAppSelector(selectSavedStyleIds).flatMap(
    (id) => STYLE_CATALOGUE.styles[id] ?? [],
  );
  return (
    <ScrollScreen header={<StackHeader title="Saved styles" onBack={navigation.goBack} />}>
      <OfflineNotice message="You're offline. Changes reach your other phones when you're back." />
      {items.length === 0 ? (
        <StateView
          icon={Bookmark}
          title="Nothing saved yet"
          message="Open a style's card and save it. It will be here at your next appointment, even with no signal."
        >
          <Button label="Browse styles" onPress={navigation.goBack} />
        </StateView>
      ) : (
        <View style={styles.grid}>
          {items.map((item) => (
            <StyleTile
              key={item.id}
              item={item}
              onPress={() => navigation.navigate('StyleCard', { styleId: item.id })}
              style={styles.tile}
            />
          ))}
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: spacing.gap,
  },
  tile: { width: '48.5%' },
});
