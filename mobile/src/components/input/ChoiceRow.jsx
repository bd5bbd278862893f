import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Row";

export function ChoiceRow({ isSelected, ...rowProps }) {
  const mark = (
    <Icon
      name={isSelected ? "radiobox-marked" : "radiobox-blank"}
      color={isSelected ? "primary" : "outline"}
    />
  );
  return <Row role="radio" aria-checked={isSelected} trailing={mark} {...rowProps} />;
}
