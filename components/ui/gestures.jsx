// Everything that needs gesture-handler and reanimated. Only useGestures.js loads it.
import { useState } from "react";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import ReorderableList, {
  useReorderableDrag,
} from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

const LIFTED = { opacity: 0.92 };
const TURN_DISTANCE = 60;
const SLIDE_IN = 80;

// Starting a drag cancels the tap under it, so the drag starts only after 10 px, which lets a thumb
// roll. Sideways movement is left to the system's swipe back.
const dragPan = () =>
  Gesture.Pan().withTestId("list-drag").activeOffsetY([-10, 10]);

const List = (props) => {
  const [pan] = useState(dragPan);
  return (
    <ReorderableList panGesture={pan} cellAnimations={LIFTED} {...props} />
  );
};

/** In a row of `List`, this component gives `children` the function that lifts the row. */
const Lift = ({ children }) => children(useReorderableDrag());

/** Follows a sideways finger, then calls `onSwipe` with 1 for rightwards or -1 for leftwards. */
const Swipe = ({ onSwipe, children }) => {
  const shift = useSharedValue(0);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));
  const pan = Gesture.Pan()
    .withTestId("month-swipe")
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => {
      "worklet";
      shift.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isFinished) => {
      "worklet";
      const reach = translationX + velocityX / 10;
      if (isFinished && Math.abs(reach) > TURN_DISTANCE) {
        scheduleOnRN(onSwipe, Math.sign(reach));
        shift.set(-Math.sign(reach) * SLIDE_IN);
      }
      shift.set(withTiming(0, { duration: 180 }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={following}>{children}</Animated.View>
    </GestureDetector>
  );
};

export default {
  Root: GestureHandlerRootView,
  List,
  Lift,
  Swipe,
};
