import { countDaysBetween, getRomeDay, subtractDays } from "@cartellino/domain/day";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useTheme } from "react-native-paper";
import { Svg } from "react-native-svg";
import { VictoryArea, VictoryAxis, VictoryLine, VictoryScatter } from "victory-native";
import { SPACING } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import { useLocale } from "@/contexts/LocaleContext";
import { computeDayTicks, computePriceTicks } from "@/utils/chartScale";

const HEIGHT = 150;
const AXIS_FONT_SIZE = 11;
const NO_LINE = { stroke: "none" };

/**
 * The line of daily medians. Touching it selects the nearest day until the finger lifts; a screen
 * reader steps through the days.
 */
export function PriceChart({ dailyMedians, dayCount, selected, onSelect }) {
  const { t, formatPrice, formatDay } = useLocale();
  const { colors } = useTheme();
  const width = useWindowDimensions().width - 4 * SPACING.side;

  const today = getRomeDay();
  const days = Array.from({ length: dayCount + 1 }, (_, index) =>
    subtractDays(today, dayCount - index),
  );
  const points = dailyMedians.map((entry) => ({
    ...entry,
    x: countDaysBetween(days[0], entry.day),
    y: entry.medianCents,
  }));
  const priceTicks = computePriceTicks(points.map(({ y }) => y));
  const padding = {
    top: 10,
    right: 14,
    bottom: 26,
    left: 10 + formatPrice(priceTicks[2]).length * AXIS_FONT_SIZE * 0.6,
  };
  const frame = {
    standalone: false,
    width,
    height: HEIGHT,
    padding,
    domain: { x: [0, dayCount], y: [priceTicks[0], priceTicks[2]] },
  };
  const markedPoint = points.find(({ day }) => day === selected?.day) ?? points.at(-1);
  const tickLabels = {
    fill: colors.onSurfaceVariant,
    fontFamily: FONTS.regular,
    fontSize: AXIS_FONT_SIZE,
    padding: 8,
  };

  function selectTouchedDay({ nativeEvent }) {
    const x =
      (dayCount * (nativeEvent.locationX - padding.left)) / (width - padding.left - padding.right);
    onSelect(
      points.reduce((nearest, point) =>
        Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
      ),
    );
  }

  function selectAdjacentDay({ nativeEvent }) {
    onSelect(
      points[points.indexOf(markedPoint) + (nativeEvent.actionName === "increment" ? 1 : -1)] ??
        markedPoint,
    );
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t("report.chart", {
        first: formatPrice(points[0].y),
        last: formatPrice(points.at(-1).y),
      })}
      aria-valuetext={`${formatDay(markedPoint.day, "d MMMM")}: ${formatPrice(markedPoint.y)}`}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={selectAdjacentDay}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}
      onResponderRelease={() => onSelect(undefined)}
      onResponderTerminate={() => onSelect(undefined)}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        <VictoryAxis
          {...frame}
          dependentAxis
          crossAxis={false}
          offsetX={padding.left}
          tickValues={priceTicks}
          tickFormat={formatPrice}
          style={{ axis: NO_LINE, grid: { stroke: colors.outlineVariant }, tickLabels }}
        />
        <VictoryAxis
          {...frame}
          crossAxis={false}
          offsetY={padding.bottom}
          tickValues={computeDayTicks(days)}
          tickFormat={(index) => formatDay(days[index], dayCount > 30 ? "MMM" : undefined)}
          style={{ axis: NO_LINE, tickLabels }}
        />
        {points.length > 1 && (
          <VictoryArea
            {...frame}
            data={points}
            interpolation="monotoneX"
            y0={() => priceTicks[0]}
            style={{ data: { fill: colors.primary, fillOpacity: 0.12, ...NO_LINE } }}
          />
        )}
        {points.length > 1 && (
          <VictoryLine
            {...frame}
            data={points}
            interpolation="monotoneX"
            style={{
              data: {
                stroke: colors.primary,
                strokeWidth: points.length > 100 ? 1.5 : 2.5,
                strokeLinejoin: "round",
              },
            }}
          />
        )}
        <VictoryScatter
          {...frame}
          data={[markedPoint]}
          size={selected ? 6 : 4}
          style={{ data: { fill: colors.primary } }}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT, pointerEvents: "box-only" } });
