// The drawing surface. Only the stroke under the finger re-renders while it moves.

import { memo, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  clipStroke,
  createSvgPath,
  type Point,
  type Size,
  type Stroke,
} from '../../domain/signature/strokes';
import { radii, spacing } from '../../theme/theme';

/** The live stroke is drawn in pieces of this many points, so a long one costs no more per point. */
const PIECE_POINT_COUNT = 32;

const Ink = memo(function Ink({ stroke, size }: { stroke: Stroke; size: Size }) {
  const { colors } = useTheme();
  const path = createSvgPath(clipStroke(stroke, size));
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.text}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

interface LiveInkHandle {
  addPoint(point: Point): void;
  /** Returns the whole stroke and clears the drawing. */
  finish(): Stroke;
}

function LiveInk({ ref, size }: { ref: Ref<LiveInkHandle>; size: Size }) {
  const points = useRef<Stroke>([]);
  const [pieces, setPieces] = useState<Stroke[]>([]);
  useImperativeHandle(
    ref,
    () => ({
      addPoint(point) {
        points.current.push(point);
        setPieces(previous => {
          const last = previous.at(-1) ?? [];
          if (last.length < PIECE_POINT_COUNT) return [...previous.slice(0, -1), [...last, point]];
          return [...previous, [...last.slice(-1), point]];
        });
      },
      finish() {
        setPieces([]);
        return points.current.splice(0);
      },
    }),
    [],
  );
  return pieces.map((piece, index) => <Ink key={index} stroke={piece} size={size} />);
}

interface Props {
  size: Size;
  /** As drawn: they may run outside the pad. */
  strokes: Stroke[];
  onStroke(stroke: Stroke): void;
}

export function SignaturePad({ size, strokes, onStroke }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const liveInk = useRef<LiveInkHandle>(null);
  const addPoint = ({ x, y }: Point) => liveInk.current?.addPoint({ x, y });
  const pan = usePanGesture({
    testID: 'signature-pad',
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: () => {
      const stroke = liveInk.current?.finish();
      if (stroke?.length) onStroke(stroke);
    },
  });
  const baselineY = size.height * 0.78;

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t('signature.pad')}
        collapsable={false}
        style={[styles.pad, size, { backgroundColor: colors.fill }]}
      >
        <Svg {...size}>
          <Line
            x1={spacing.xl}
            x2={size.width - spacing.xl}
            y1={baselineY}
            y2={baselineY}
            stroke={colors.outline}
            strokeDasharray="3 4"
          />
          {strokes.map((stroke, index) => (
            <Ink key={index} stroke={stroke} size={size} />
          ))}
          <LiveInk ref={liveInk} size={size} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { borderRadius: radii.card, overflow: 'hidden' },
});
