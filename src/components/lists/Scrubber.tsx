import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/hooks/useServices';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  label: string;
  /** One text for each stop. The stops divide the view evenly. */
  stopLabels: string[];
  currentIndex: number;
  isVertical?: boolean;
  onSelect: (stopIndex: number) => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One control for many small targets: tap or slide along it, or adjust it with a screen reader. */
export function Scrubber({
  label,
  stopLabels,
  currentIndex,
  isVertical,
  onSelect,
  style,
  children,
}: ScrubberProps): ReactNode {
  const { playHaptic } = useServices();
  const length = useRef(1);
  const origin = useRef(0);
  const touchedIndex = useRef<number | null>(null);

  const clampIndex = (index: number): number => Math.max(0, Math.min(stopLabels.length - 1, index));

  const selectTouchedStop = ({ nativeEvent }: GestureResponderEvent): void => {
    const position = (isVertical ? nativeEvent.pageY : nativeEvent.pageX) - origin.current;
    const index = clampIndex(Math.floor((position / length.current) * stopLabels.length));
    if (index === touchedIndex.current) return;
    touchedIndex.current = index;
    playHaptic('selection');
    onSelect(index);
  };

  const beginTouch = (event: GestureResponderEvent): void => {
    // On Android the location becomes relative to another view once the finger leaves this one.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    origin.current = isVertical ? pageY - locationY : pageX - locationX;
    touchedIndex.current = null;
    selectTouchedStop(event);
  };

  return (
    <View
      accessible
      // Unlike role="slider", this gives the view the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={stopLabels[currentIndex]}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSelect(clampIndex(currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)))
      }
      onLayout={({ nativeEvent: { layout } }) => {
        length.current = isVertical ? layout.height : layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={beginTouch}
      onResponderMove={selectTouchedStop}
      pointerEvents="box-only"
      style={style}
    >
      {children}
    </View>
  );
}
