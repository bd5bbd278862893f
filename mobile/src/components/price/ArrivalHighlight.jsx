import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { useColor } from "@/hooks/useColor";

/** Tints the row behind it for a moment after mounting. */
export function ArrivalHighlight() {
  const opacity = useSharedValue(1);
  useEffect(() => {
    // With reduced motion the tint still shows for its delay, then goes without a fade.
    opacity.set(
      withDelay(
        1200,
        withTiming(0, { duration: 800, reduceMotion: ReduceMotion.System }),
        ReduceMotion.Never,
      ),
    );
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: useColor("primaryContainer") },
        fadeStyle,
      ]}
    />
  );
}
