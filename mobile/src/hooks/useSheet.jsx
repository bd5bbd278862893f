import { useState } from "react";
import { Keyboard } from "react-native";

/** Keeps the one open sheet of a screen. Render `sheet`, and call `openSheet(SheetComponent, props)`. */
export function useSheet() {
  const [current, setCurrent] = useState();
  // Closing only affects the sheet that asks: its action may already have opened the next one.
  const closeSheet = () => setCurrent((latest) => (latest === current ? undefined : latest));
  return {
    sheet: current && <current.SheetComponent {...current.props} onClose={closeSheet} />,
    openSheet(SheetComponent, props) {
      Keyboard.dismiss();
      setCurrent({ SheetComponent, props });
    },
  };
}
