import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StyleIllustration } from '../../components/illustrations/styles/StyleIllustration';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { radii, spacing } from '../../config/theme';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSavedStyleIds } from '../../store/styles/selectors';
import { setStyleSaved } from '../../store/styles/thunks';
import { STYLE_CATALOGUE } from '../../utils/styleCatalogue';

/** One style at full size, to show across a barber's chair or a counter. */
export function StyleCardScreen({
  navigation,
  route: {
    params: { styleId },
  },
}: StackScreenProps<'StyleCard'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const isSaved = useAppSelector(selectSavedStyleIds).includes(styleId);
  const item = STYLE_CATALOGUE.styles[styleId];
  if (!item) {
    return null;
  }
  return (
    <ScrollScreen
      header={<StackHeader title={item.name} onClose={navigation.goBack} />}
      footer={
        <Button
          variant={isSaved ? 'secondary' : 'primary'}
          icon={isSaved ? BookmarkCheck : Bookmark}
          label={isSaved ? 'Remove from saved' : 'Save this style'}
          onPress={() => dispatch(setStyleSaved(styleId, !isSaved))}
        />
      }
    >
      <StyleIllustration
        styleId={styleId}
        style={[styles.picture, item.group === 'brows' ? styles.closeUp : styles.portrait]}
      />
      <Card isLead style={styles.card}>
        <AppText variant="label" color="accentText">
          {item.group === 'covered' ? 'How to wear it' : 'What to say'}
        </AppText>
        <AppText variant="section">{item.script}</AppText>
      </Card>
      <Card style={styles.card}>
        {Object.entries(item.measurements).map(([name, value]) => (
          <View key={name} accessible style={styles.measurement}>
            <AppText color="textSecondary">{name}</AppText>
            <AppText variant="strong" align="right" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', borderRadius: radii.leadCard },
  portrait: { width: '76%', aspectRatio: 5 / 6 },
  closeUp: { width: '100%', aspectRatio: 4 / 3 },
  card: { gap: spacing.small },
  measurement: { flexDirection: 'row', gap: spacing.card },
  value: { flex: 1 },
});
