import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { radii } from '../../config/theme';
import { AlignedPhoto } from '../../containers/AlignedPhoto';
import { TRY_ON_VIEW_BOX } from './tryOn';

interface TryOnPhotoProps {
  scanId: string;
  label: string;
  focus: 'eyes' | 'neck';
  /** SVG elements on the portrait's canvas. */
  children: ReactNode;
}

/** The member's photo, with a drawing over it. */
export function TryOnPhoto({ scanId, label, focus, children }: TryOnPhotoProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <View style={[styles.zoomed, styles[focus]]}>
        <AlignedPhoto scanId={scanId} style={StyleSheet.absoluteFill} />
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={TRY_ON_VIEW_BOX}>
            {children}
          </Svg>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radii.card, overflow: 'hidden' },
  zoomed: { position: 'absolute', left: '-30%', width: '160%', height: '160%' },
  eyes: { top: '-26%' },
  neck: { top: '-56%' },
});
