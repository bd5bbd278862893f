import { getRomeDay, subtractDays } from "@cartellino/domain/day";
import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { PriceChart } from "@/components/report/PriceChart";
import { AppearanceProvider } from "@/contexts/AppearanceProvider";
import { computePriceTicks } from "@/utils/chartScale";

test.each([1, 2, 365])("a chart of %i points draws only finite coordinates", (pointCount) => {
  const dailyMedians = Array.from({ length: pointCount }, (_, index) => ({
    day: subtractDays(getRomeDay(), pointCount - index),
    medianCents: 100 + (index % 7),
  }));

  render(
    <AppearanceProvider>
      <PriceChart dailyMedians={dailyMedians} dayCount={365} />
    </AppearanceProvider>,
  );

  expect(
    screen
      .UNSAFE_getAllByType(Path)
      .map(({ props }) => props.d)
      .join(),
  ).not.toMatch(/NaN|Infinity/);
});

test.each([[[1]], [[129]], [[85, 139]], [[1, 999_999]]])(
  "the price axis of %j is in whole cents and has room on both sides",
  (amounts) => {
    const ticks = computePriceTicks(amounts);

    expect([
      ticks.every(Number.isInteger),
      ticks[0] < amounts[0],
      ticks[2] > amounts.at(-1),
    ]).toEqual([true, true, true]);
  },
);
