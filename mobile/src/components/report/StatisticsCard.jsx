import { useState } from "react";
import { View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { Card, Hairline } from "@/components/common/Card";
import { FigureRow } from "@/components/common/FigureRow";
import { PriceChart } from "@/components/report/PriceChart";
import { useLocale } from "@/contexts/LocaleContext";

export function StatisticsCard({ report, days }) {
  const { t, formatPrice, formatDay } = useLocale();
  const [selected, setSelected] = useState();

  const figures = ["minCents", "averageCents", "maxCents"].map((name) => ({
    label: t(`report.${name}`),
    value: formatPrice(report[name]),
  }));
  return (
    <Card isPadded>
      <View accessible>
        <SecondaryText>
          {selected
            ? t("report.dayMedian", { day: formatDay(selected.day, "d MMMM yyyy") })
            : t("report.median", { count: report.reportCount })}
        </SecondaryText>
        <AppText variant="mainPrice">{formatPrice((selected ?? report).medianCents)}</AppText>
      </View>
      <PriceChart
        dailyMedians={report.dailyMedians}
        dayCount={days}
        selected={selected}
        onSelect={setSelected}
      />
      <Hairline inset={0} />
      <FigureRow figures={figures} />
    </Card>
  );
}
