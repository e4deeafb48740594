import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Portrait } from '../../components/illustrations/Portrait';
import { Pill } from '../../components/Pill';
import { radii, spacing } from '../../config/theme';
import type { Slide } from './slides';

const ARCH_ASPECT_RATIO = 0.8;
const MAX_ARCH_WIDTH_SHARE = 0.84;
/** On a smaller arch, the callouts would cover the face. */
const MIN_WIDTH_FOR_CALLOUTS = 180;
/** The distance from the arch's centre line to the outer edge of a callout, at least. */
const MIN_CALLOUT_REACH = 150;
const CALLOUT_OVERHANG = 24;
const MIN_WINDOW_HEIGHT_FOR_TITLE = 700;

interface WelcomeSlideProps {
  slide: Slide;
  isActive: boolean;
}

export function WelcomeSlide({ slide, isActive }: WelcomeSlideProps): ReactElement {
  const [width, setWidth] = useState(0);
  const isWindowShort = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_TITLE;
  const overhang = Math.max(CALLOUT_OVERHANG, MIN_CALLOUT_REACH - width / 2);
  const archStyle = {
    width,
    height: width / ARCH_ASPECT_RATIO,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
  return (
    <View aria-hidden={!isActive} style={styles.slide}>
      <View
        aria-hidden
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          setWidth(Math.min(layout.height * ARCH_ASPECT_RATIO, layout.width * MAX_ARCH_WIDTH_SHARE))
        }
      >
        <View style={styles.picture}>
          <Portrait
            preset={slide.preset}
            expression={slide.expression}
            style={[styles.arch, archStyle]}
          >
            {slide.overlay}
          </Portrait>
          {width >= MIN_WIDTH_FOR_CALLOUTS &&
            slide.callouts.map(({ side, top, ...pillProps }) => (
              <Pill
                key={pillProps.label}
                backgroundColor="tabBar"
                style={[styles.callout, { top, [side]: -overhang }]}
                {...pillProps}
              />
            ))}
        </View>
      </View>
      <AppText
        variant={isWindowShort ? 'heading' : 'title'}
        role="heading"
        align="center"
        style={styles.title}
      >
        {slide.title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {slide.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { flex: 1, gap: spacing.small, paddingHorizontal: spacing.screen },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that its size cannot change the stage that it is measured from.
  picture: { position: 'absolute' },
  arch: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  callout: { position: 'absolute' },
  title: { marginTop: spacing.gap },
});
