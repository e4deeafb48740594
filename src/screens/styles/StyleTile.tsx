import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { StyleIllustration } from '../../components/illustrations/styles/StyleIllustration';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { useAppSelector } from '../../store/hooks';
import { selectSavedStyleIds } from '../../store/styles/selectors';
import type { Style } from '../../utils/styleCatalogue';

interface StyleTileProps extends TouchableProps {
  item: Style;
}

/** A style's drawing and name. `aria-checked` outlines it. */
export function StyleTile({ item, style, ...touchableProps }: StyleTileProps): ReactElement {
  const isSaved = useAppSelector(selectSavedStyleIds).includes(item.id);
  return (
    <Touchable
      aria-label={isSaved ? `${item.name}, saved` : item.name}
      style={[styles.tile, touchableProps['aria-checked'] && styles.selectedTile, style]}
      {...touchableProps}
    >
      <StyleIllustration
        styleId={item.id}
        style={item.group === 'brows' ? styles.closeUp : styles.portrait}
      />
      <AppText variant="chip" style={styles.name}>
        {item.name}
      </AppText>
      {isSaved && (
        <View style={styles.savedMark}>
          <Icon source={BookmarkCheck} size={16} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selectedTile: { borderColor: colors.accent },
  portrait: { aspectRatio: 5 / 6 },
  closeUp: { aspectRatio: 4 / 3 },
  name: { padding: spacing.small },
  savedMark: {
    position: 'absolute',
    top: spacing.tiny,
    right: spacing.tiny,
    padding: spacing.tiny,
    borderRadius: radii.capsule,
    backgroundColor: colors.scrim,
  },
});
