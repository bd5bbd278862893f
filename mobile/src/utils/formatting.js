import { countDaysBetween, getRomeDay } from "@cartellino/domain/day";
import { CURRENT_PRICE_DAYS } from "@cartellino/domain/priceAge";
import { computeUnitPriceCents, getBaseUnit } from "@cartellino/domain/quantity";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { it } from "date-fns/locale/it";
import { parseISO } from "date-fns/parseISO";

const DATE_LOCALES = { en: enGB, it };
const RELATIVE_DAY_COUNT = 7;

/** The first space does not break, so that no line starts with the dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join("\u00a0· ");
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Creates the formatters of one language. `t` translates a key of that language. */
export function createFormatters(language, t) {
  const euroFormat = new Intl.NumberFormat(language, { style: "currency", currency: "EUR" });
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 3 });

  const formatNumber = (number) => numberFormat.format(number);
  const formatPrice = (cents) => euroFormat.format(cents / 100);
  const formatDay = (day, pattern = "d MMM") =>
    format(parseISO(day), pattern, { locale: DATE_LOCALES[language] });

  return {
    formatNumber,
    formatPrice,
    formatDay,

    formatUnitPrice(priceCents, size) {
      return `${formatPrice(computeUnitPriceCents(priceCents, size))}/${t(`units.short.${getBaseUnit(size.unit)}`)}`;
    },

    formatSize({ unit, netQuantity }) {
      const amount = formatNumber(netQuantity);
      return unit === "pcs"
        ? t("units.pieces", { count: netQuantity, amount })
        : `${amount}\u00a0${unit}`;
    },

    formatDistance(meters) {
      const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
      if (roundedMeters < 1000) return `${roundedMeters}\u00a0m`;
      return `${formatNumber(meters < 10_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1000))}\u00a0km`;
    },

    /** @param {string} day a day in Rome; "today" is Rome's too */
    formatRelativeDay(day) {
      const count = countDaysBetween(day, getRomeDay());
      if (count >= RELATIVE_DAY_COUNT) {
        return formatDay(day, count > CURRENT_PRICE_DAYS ? "d MMM yyyy" : undefined);
      }
      return t("dates.daysAgo", { count: Math.max(0, count) });
    },
  };
}
