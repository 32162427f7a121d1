import { type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimeSliderProps {
  label: string;
  valueText: string;
  positionSec: number;
  durationSec: number;
  /** The distance of one screen reader adjustment. */
  stepSec: number;
  onDrag(positionSec: number): void;
  /** Runs at the end of a drag, and after a tap or a screen reader adjustment. */
  onChange(positionSec: number): void;
  /** The track. */
  children: ReactNode;
}

/** Chooses a position in a video or sound. A vertical drag is left to the enclosing view. */
export function TimeSlider({
  positionSec,
  durationSec,
  stepSec,
  onDrag,
  onChange,
  ...props
}: TimeSliderProps) {
  const [width, setWidth] = useState(1);
  const clampSeconds = (seconds: number) => Math.max(0, Math.min(durationSec, seconds));
  const convertToSeconds = (x: number) => clampSeconds((x / width) * durationSec);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-10, 10])
    .onUpdate(({ x }) => onDrag(convertToSeconds(x)))
    .onEnd(({ x }) => onChange(convertToSeconds(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onStart(({ x }) => onChange(convertToSeconds(x)));

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    onChange(clampSeconds(positionSec + (actionName === 'increment' ? stepSec : -stepSec)));
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={props.label}
        aria-valuemin={0}
        // React Native parses these as integers.
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.round(positionSec)}
        aria-valuetext={props.valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || 1)}
        className="h-11 justify-center"
      >
        {props.children}
      </View>
    </GestureDetector>
  );
}
