import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useLoopProgress } from '../../hooks/useAnimatedProgress';
import type { PlatformCode } from '../../model/platform';
import type { ColorName } from '../../theme/palettes';
import { PLATFORM_MARK_PATHS } from '../../theme/platformMarkPaths';
import { Icon, type IconName } from './Icon';

// Lengths are in units of the view box, whose origin is the centre of the disc.
const VIEW_BOX = '-112 -112 224 224';
const LABEL_RADIUS = 27;
const DISC_RADIUS = 74;
const GROOVE_RADII = [38, 45, 52, 59, 66];
const RIM_RADIUS = 82;
const MARK_RADIUS = 101;
const ARC_GAP_DEGREES = 6;
const ROTATION_PERIOD_MS = 1_800;

export interface RimArc {
  color: ColorName;
  /** Drawn outside the arc. */
  mark?: { platform: PlatformCode; color: ColorName };
}

interface StatusIndicatorProps {
  accessibilityLabel: string;
  color: ColorName;
  /** Without an icon, the label has a spindle hole. */
  icon?: IconName;
  iconColor?: ColorName;
  /** Draws the label as a ring. */
  isHollow?: boolean;
  /** Clockwise from the top. */
  arcs: readonly RimArc[];
  isRotating?: boolean;
  size?: number;
}

/** A vinyl disc whose label is the status light and whose rim has an arc per platform. */
export function StatusIndicator({
  accessibilityLabel,
  color,
  icon,
  iconColor = 'onAccent',
  isHollow,
  arcs,
  isRotating = false,
  size = 224,
}: StatusIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const progress = useLoopProgress(isRotating, ROTATION_PERIOD_MS);
  const rotate = progress.interpolate({
    inputRange: [0, 1],
    outputRange: ['0deg', '360deg'],
  });
  const arcDegrees = 360 / arcs.length;

  return (
    <Frame accessible role="img" aria-label={accessibilityLabel} $size={size}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}
      >
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle r={DISC_RADIUS} fill={colors.vinyl} />
          {GROOVE_RADII.map(radius => (
            <Circle
              key={radius}
              r={radius}
              fill="none"
              stroke={colors.vinylGroove}
            />
          ))}
          <Path
            d={`${getArcPath(DISC_RADIUS, 28, 62)} L0 0 ${getArcPath(DISC_RADIUS, 208, 242)} L0 0`}
            fill={colors.vinylGroove}
          />
          {isHollow ? (
            <Circle
              r={LABEL_RADIUS}
              fill={colors.background}
              stroke={colors[color]}
              strokeWidth={2}
            />
          ) : (
            <G fill={colors[color]}>
              <Circle r={LABEL_RADIUS + 6} opacity={0.22} />
              <Circle r={LABEL_RADIUS} />
            </G>
          )}
          {!icon && <Circle r={3} fill={colors.vinyl} />}
        </Svg>
      </Animated.View>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {arcs.map((arc, index) => (
          <RimSegment
            key={index}
            arc={arc}
            startDegrees={index * arcDegrees}
            endDegrees={(index + 1) * arcDegrees}
          />
        ))}
      </Svg>
      <IconLayer style={StyleSheet.absoluteFill}>
        {icon && <Icon name={icon} color={iconColor} size={size / 7} />}
      </IconLayer>
    </Frame>
  );
}

interface RimSegmentProps {
  arc: RimArc;
  startDegrees: number;
  endDegrees: number;
}

function RimSegment({
  arc,
  startDegrees,
  endDegrees,
}: RimSegmentProps): ReactElement {
  const { colors } = useTheme();
  const markCenter = getPoint(MARK_RADIUS, (startDegrees + endDegrees) / 2);
  return (
    <G>
      <Path
        d={getArcPath(
          RIM_RADIUS,
          startDegrees + ARC_GAP_DEGREES / 2,
          endDegrees - ARC_GAP_DEGREES / 2,
        )}
        fill="none"
        stroke={colors[arc.color]}
        strokeWidth={5}
      />
      {arc.mark && (
        <Path
          d={PLATFORM_MARK_PATHS[arc.mark.platform]}
          fill={colors[arc.mark.color]}
          transform={`translate(${markCenter}) scale(0.64) translate(-12 -12)`}
        />
      )}
    </G>
  );
}

/** Returns "x y" for an angle measured clockwise from the top. */
function getPoint(radius: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
}

function getArcPath(
  radius: number,
  startDegrees: number,
  endDegrees: number,
): string {
  const largeArcFlag = Number(endDegrees - startDegrees > 180);
  return `M${getPoint(radius, startDegrees)} A${radius} ${radius} 0 ${largeArcFlag} 1 ${getPoint(radius, endDegrees)}`;
}

const Frame = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-self: center;
`;

const IconLayer = styled.View`
  align-items: center;
  justify-content: center;
`;
