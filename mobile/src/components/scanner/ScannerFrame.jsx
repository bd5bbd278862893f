import { useEffect } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";
import { Spinner } from "@/components/common/Spinner";
import { SCANNER_COLORS, WHITE } from "@/constants/colors";

const WIDTH = 300;
const HEIGHT = 208;
const WINDOW_INSET = 8;
const WINDOW_RADIUS = 18;
const CORNERS = [
  "M3 60V28Q3 3 28 3H60",
  `M${WIDTH - 60} 3h32q25 0 25 25v32`,
  `M${WIDTH - 3} ${HEIGHT - 60}v32q0 25-25 25h-32`,
  `M60 ${HEIGHT - 3}h-32q-25 0-25-25v-32`,
].join("");

function ScanLine() {
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue(isMotionReduced ? 0 : -HEIGHT / 4);
  useEffect(() => {
    if (!isMotionReduced) {
      offset.set(withRepeat(withTiming(HEIGHT / 4, { duration: 1500 }), -1, true));
    }
  }, [isMotionReduced, offset]);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[styles.line, sweepStyle]} />;
}

/** A path that covers any screen, with a rounded hole inside the frame at `x`, `y`. */
function buildMaskPath({ x, y }) {
  const width = WIDTH - 2 * (WINDOW_INSET + WINDOW_RADIUS);
  const height = HEIGHT - 2 * (WINDOW_INSET + WINDOW_RADIUS);
  const drawCorner = (xSign, ySign) =>
    `a${WINDOW_RADIUS} ${WINDOW_RADIUS} 0 0 1 ${xSign * WINDOW_RADIUS} ${ySign * WINDOW_RADIUS}`;
  return [
    "M0 0H4000V4000H0z",
    `M${x + WINDOW_INSET + WINDOW_RADIUS} ${y + WINDOW_INSET}`,
    `h${width}${drawCorner(1, 1)}v${height}${drawCorner(-1, 1)}`,
    `h${-width}${drawCorner(-1, -1)}v${-height}${drawCorner(1, -1)}z`,
  ].join("");
}

/** Dims everything around the frame. It is taller than the screen, since the frame is above its center. */
function ScannerMask() {
  const screen = useWindowDimensions();
  const size = { width: screen.width, height: screen.height * 1.5 };
  const x = (size.width - WIDTH) / 2;
  const y = (size.height - HEIGHT) / 2;
  return (
    <Svg {...size} style={{ position: "absolute", left: -x, top: -y }}>
      <Path d={buildMaskPath({ x, y })} fill={SCANNER_COLORS.mask} fillRule="evenodd" />
    </Svg>
  );
}

export function ScannerFrame({ isBusy }) {
  return (
    <View aria-hidden style={styles.frame}>
      <ScannerMask />
      <View style={[styles.window, isBusy && styles.dimmed]}>
        {isBusy ? <Spinner color={WHITE} /> : <ScanLine />}
      </View>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path d={CORNERS} stroke={WHITE} strokeWidth={5} strokeLinecap="round" fill="none" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, padding: WINDOW_INSET, pointerEvents: "none" },
  window: {
    flex: 1,
    justifyContent: "center",
    borderRadius: WINDOW_RADIUS,
  },
  dimmed: { backgroundColor: SCANNER_COLORS.mask },
  line: { height: 4, marginHorizontal: 16, borderRadius: 2, backgroundColor: SCANNER_COLORS.line },
});
