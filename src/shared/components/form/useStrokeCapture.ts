import { useContext, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { PanResponder } from 'react-native';
import { extendStroke, startStroke } from '../../../domain/signatures';
import { ScrollLockContext } from '../layout/ScrollBody';

/** Tracks the stroke under the finger, and passes its path data to onStrokeEnd when the finger lifts. */
export function useStrokeCapture(onStrokeEnd: (stroke: string) => void) {
  const setScrollLocked = useContext(ScrollLockContext);
  const [activeStroke, setActiveStroke] = useState('');
  const onStrokeEndRef = useRef(onStrokeEnd);
  useLayoutEffect(() => {
    onStrokeEndRef.current = onStrokeEnd;
  });
  const { panHandlers } = useMemo(() => {
    let origin = { x: 0, y: 0 };
    let stroke = '';
    const endStroke = () => {
      setScrollLocked(false);
      setActiveStroke('');
      onStrokeEndRef.current(stroke);
    };
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: ({ nativeEvent }) => {
        setScrollLocked(true);
        origin = { x: nativeEvent.locationX, y: nativeEvent.locationY };
        stroke = startStroke(origin);
        setActiveStroke(stroke);
      },
      // Android measures locationX from whichever view is under the finger, so moves use the offset from origin.
      onPanResponderMove: (_, { dx, dy }) => {
        stroke = extendStroke(stroke, { x: origin.x + dx, y: origin.y + dy });
        setActiveStroke(stroke);
      },
      onPanResponderRelease: endStroke,
      onPanResponderTerminate: endStroke,
    });
  }, [setScrollLocked]);
  return { activeStroke, panHandlers };
}
