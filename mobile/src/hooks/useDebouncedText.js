import { useEffect, useState } from "react";

const DELAY_MS = 120;

/** Returns the trimmed `text` once typing pauses. Emptied text is returned at once. */
export function useDebouncedText(text) {
  const trimmedText = text.trim();
  const [debouncedText, setDebouncedText] = useState(trimmedText);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(trimmedText), trimmedText ? DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [trimmedText]);
  return trimmedText && debouncedText;
}
