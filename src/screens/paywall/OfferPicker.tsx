import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CheckMark } from '../../components/CheckMark';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import type { Offer } from '../../device/types';
import { computeSavingPercentage, formatPrice, PERIOD_NAMES } from './offers';

interface OfferPickerProps {
  offers: Offer[];
  selectedId: string;
  isDisabled: boolean;
  onSelect(offerId: string): void;
}

export function OfferPicker({
  offers,
  selectedId,
  isDisabled,
  onSelect,
}: OfferPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Subscription" style={styles.list}>
      {offers.map((offer) => {
        const isSelected = offer.id === selectedId;
        const saving = computeSavingPercentage(offer, offers);
        return (
          <Touchable
            key={offer.id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(offer.id)}
            style={[styles.row, isSelected && styles.selectedRow]}
          >
            <CheckMark isChecked={isSelected} />
            <View style={styles.details}>
              <View style={styles.name}>
                <AppText variant="strong">{PERIOD_NAMES[offer.period]}</AppText>
                {saving > 0 && (
                  <AppText variant="chip" color="success">{`Save ${saving}%`}</AppText>
                )}
              </View>
              <AppText variant="strong">{formatPrice(offer)}</AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Holds the picker's space while the store answers. */
export function OfferPlaceholders(): ReactElement {
  return (
    <View aria-hidden style={styles.list}>
      {Object.keys(PERIOD_NAMES).map((period) => (
        <View key={period} style={styles.row}>
          <View style={[styles.placeholder, styles.markPlaceholder]} />
          <View style={[styles.placeholder, styles.textPlaceholder]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small },
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  selectedRow: { borderColor: colors.accent },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  placeholder: { borderRadius: radii.capsule, backgroundColor: colors.control },
  markPlaceholder: { width: 24, height: 24 },
  textPlaceholder: { width: '45%', height: 12 },
});
