import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconSource } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ProductIllustration } from '../../components/illustrations/ProductIllustration';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../config/theme';
import type { Habit } from '../../types/api';

interface ProductLineProps {
  title: string;
  hint: string | null;
  productType: Habit['productType'];
  /** What the trailing edge shows. */
  children?: ReactNode;
}

export function ProductLine({
  title,
  hint,
  productType,
  children,
}: ProductLineProps): ReactElement {
  return (
    <View style={styles.row}>
      {productType ? (
        <ProductIllustration type={productType} />
      ) : (
        <IconBadge icon={Sparkles} tone="night" />
      )}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {hint !== null && (
          <AppText variant="caption" color="textCaption">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

interface ChoiceRowProps extends Omit<ProductLineProps, 'children'> {
  icon: IconSource;
  onPress(): void;
}

export function ChoiceRow({
  title,
  hint,
  productType,
  icon,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <Touchable aria-label={title} accessibilityHint={hint ?? undefined} onPress={() => onPress()}>
      <ProductLine title={title} hint={hint} productType={productType}>
        <Icon source={icon} color="accentText" />
      </ProductLine>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  text: { flex: 1 },
});
