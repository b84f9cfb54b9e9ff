import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

/** A drag must be this far sideways to scrub the chart, so that the screen still scrolls. */
const SCRUB_ACTIVATION_DISTANCE = 8;

export interface ChartTouch {
  x: number;
  y: number;
  chartWidth: number;
}

interface ChartCanvasProps {
  /** What a screen reader says instead of the drawing. */
  summary: string;
  height: number;
  /** Called for a tap, and for each movement of a sideways drag. */
  onTouch: (touch: ChartTouch) => void;
  children: (width: number) => ReactNode;
}

/** An SVG drawing as wide as its parent. Its marks are narrower than a finger, so it is one target. */
export function ChartCanvas({
  summary,
  height,
  onTouch,
  children,
}: ChartCanvasProps): ReactElement {
  const [width, setWidth] = useState(0);

  function reportTouch({ x, y }: { x: number; y: number }): void {
    onTouch({ x, y, chartWidth: width });
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
      .failOffsetY([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
      .runOnJS(true)
      .onUpdate(reportTouch),
    Gesture.Tap().maxDistance(SCRUB_ACTIVATION_DISTANCE).runOnJS(true).onStart(reportTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
