import { useRef } from "react";
import { Keyboard } from "react-native";

/** For a form whose invalid control is no text input, so that focusing it cannot bring it into view. */
export function useErrorScroll() {
  const scrollRef = useRef(null);
  return {
    scrollRef,
    scrollToError(y) {
      Keyboard.dismiss();
      scrollRef.current.scrollTo({ y });
    },
  };
}
