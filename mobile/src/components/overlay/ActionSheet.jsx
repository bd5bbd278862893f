import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Row";
import { Sheet } from "@/components/overlay/Sheet";

/** @param {{ actions: ({ icon: string, label: string, isDestructive?: boolean, onPress: Function } | false)[] }} props */
export function ActionSheet({ title, subtitle, actions, onClose }) {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {actions.filter(Boolean).map(({ icon, label, isDestructive, onPress }) => (
        <Row
          key={label}
          leading={<Icon name={icon} color={isDestructive ? "error" : "primary"} />}
          title={label}
          titleColor={isDestructive ? "error" : undefined}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
