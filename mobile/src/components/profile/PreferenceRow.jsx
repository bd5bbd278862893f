import { ChoiceRow } from "@/components/input/ChoiceRow";
import { Sheet } from "@/components/overlay/Sheet";
import { SettingRow } from "@/components/profile/SettingRow";
import { useLocale } from "@/contexts/LocaleContext";
import { usePreference } from "@/hooks/state/usePreference";
import { useSheet } from "@/hooks/useSheet";

function PreferenceSheet({ name, onClose }) {
  const { t } = useLocale();
  const [value, setValue] = usePreference(name);
  return (
    <Sheet title={t(`preferences.${name}.title`)} onClose={onClose}>
      {Object.entries(t(`preferences.${name}.options`)).map(([option, label]) => (
        <ChoiceRow
          key={option}
          title={label}
          isSelected={option === value}
          onPress={() => {
            setValue(option);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}

/** @param {{ name: "theme" | "language" }} props */
export function PreferenceRow({ name, icon }) {
  const { t } = useLocale();
  const [value] = usePreference(name);
  const { sheet, openSheet } = useSheet();
  return (
    <>
      <SettingRow
        icon={icon}
        title={t(`preferences.${name}.title`)}
        value={t(`preferences.${name}.options.${value}`)}
        onPress={() => openSheet(PreferenceSheet, { name })}
      />
      {sheet}
    </>
  );
}
