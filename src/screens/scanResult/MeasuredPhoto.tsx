import { curveCatmullRom, curveCatmullRomClosed, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { colors, fonts, radii, type ColorName } from '../../config/theme';
import { ScanPhoto } from '../../containers/ScanPhoto';
import type { ScanDetails, Schemas } from '../../types/api';
import { getFaceCrop } from './faceCrop';

export type MeasurementLayer =
  | 'faceOutline'
  | 'jawLine'
  | 'midline'
  | 'featurePairs'
  | 'marks'
  | 'skinZones'
  | 'zoneScores';

export const MARK_STYLES: Record<Schemas['MarkKind'], { label: string; color: ColorName }> = {
  red_spot: { label: 'Red spots', color: 'text' },
  dark_mark: { label: 'Dark marks', color: 'gold' },
};

export const SHEET_PHOTO_ASPECT_RATIO = 1.15;

/** The drawing is this many units wide, so line widths do not depend on the photo's size. */
const DRAWING_WIDTH = 100;

const MIN_MARK_RADIUS = 1.6;
const MIRRORED_FEATURES = [
  'brows',
  'outerEyeCorners',
  'nostrils',
  'mouthCorners',
  'jawAngles',
] as const;

const ZONE_NAMES: Record<Schemas['SkinZoneName'], string> = {
  forehead: 'Forehead',
  left_cheek: 'Cheek on the left',
  right_cheek: 'Cheek on the right',
  nose: 'Nose',
  chin: 'Chin',
};

interface MeasuredPhotoProps {
  scan: ScanDetails;
  layers: MeasurementLayer[];
  aspectRatio: number;
  style?: StyleProp<ViewStyle>;
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The member's photo, cropped to the face, with the measured lines drawn on it. */
export function MeasuredPhoto({
  scan,
  layers,
  aspectRatio,
  style,
}: MeasuredPhotoProps): ReactElement {
  const { geometry } = scan;
  const frameStyle = [styles.frame, { aspectRatio }, style];
  if (!geometry) {
    return <ScanPhoto scanId={scan.id} style={frameStyle} />;
  }
  const { photoWidth, photoHeight, skinZones } = geometry;
  const crop = getFaceCrop(geometry, aspectRatio);
  const scale = DRAWING_WIDTH / crop.width;
  const getX = ({ x }: Schemas['Point']): number => (x * photoWidth - crop.x) * scale;
  const getY = ({ y }: Schemas['Point']): number => (y * photoHeight - crop.y) * scale;
  const createOpenPath = line(getX, getY).curve(curveCatmullRom);
  const createClosedPath = line(getX, getY).curve(curveCatmullRomClosed);
  const scoredZones = layers.includes('zoneScores') ? skinZones : [];
  const marks = (layers.includes('marks') && scan.findings?.marks) || [];
  const landmarks = layers.includes('featurePairs') ? scan.landmarks : null;
  const featurePairs = landmarks ? MIRRORED_FEATURES.map((name) => landmarks[name]) : [];
  const photoPlacement: ViewStyle = {
    left: `${(-100 * crop.x) / crop.width}%`,
    top: `${(-100 * crop.y) / crop.height}%`,
    width: `${(100 * photoWidth) / crop.width}%`,
    height: `${(100 * photoHeight) / crop.height}%`,
  };
  const label = [
    layers.length > 0 ? 'Your photo, marked with what was measured' : 'Your photo',
    ...scoredZones.map(({ name, clarity }) => `${ZONE_NAMES[name]}, ${clarity}`),
  ].join('. ');

  return (
    <View accessible role="img" aria-label={label} style={frameStyle}>
      <ScanPhoto scanId={scan.id} style={[styles.photo, photoPlacement]} />
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_WIDTH / aspectRatio}`}
        >
          <G fill="none" stroke={colors.text} strokeWidth={0.5} strokeLinecap="round">
            {layers.includes('faceOutline') && (
              <Path d={createClosedPath(geometry.faceOutline) ?? ''} />
            )}
            {layers.includes('jawLine') && (
              <Path d={createOpenPath(geometry.jawLine) ?? ''} strokeWidth={1.2} />
            )}
            {layers.includes('midline') && (
              <Path
                d={createOpenPath(geometry.midline) ?? ''}
                strokeWidth={0.7}
                strokeDasharray={[1, 2.2]}
              />
            )}
            {featurePairs.map(({ left, right }, index) => (
              <G key={index} fill={colors.text}>
                <Path d={createOpenPath([left, right]) ?? ''} strokeWidth={0.3} opacity={0.7} />
                <Circle cx={getX(left)} cy={getY(left)} r={0.6} />
                <Circle cx={getX(right)} cy={getY(right)} r={0.6} />
              </G>
            ))}
            {marks.map(({ kind, centre, radius }, index) => (
              <Circle
                key={index}
                cx={getX(centre)}
                cy={getY(centre)}
                r={Math.max(radius * photoWidth * scale, MIN_MARK_RADIUS)}
                stroke={colors[MARK_STYLES[kind].color]}
                strokeWidth={0.4}
              />
            ))}
            {layers.includes('skinZones') &&
              skinZones.map(({ name, outline }) => (
                <Path key={name} d={createClosedPath(outline) ?? ''} fill={colors.track} />
              ))}
          </G>
          {scoredZones.map(({ name, outline, clarity }) => (
            <G
              key={name}
              transform={`translate(${getMean(outline.map(getX))} ${getMean(outline.map(getY))})`}
            >
              <Circle r={3.8} fill={colors.scrim} />
              <Text
                y={1.2}
                fill={colors.text}
                fontFamily={fonts.bold}
                fontSize={3.4}
                textAnchor="middle"
              >
                {clarity}
              </Text>
            </G>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
  photo: { position: 'absolute' },
});
