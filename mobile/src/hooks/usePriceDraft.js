import { parsePrice, validatePriceCents } from "@cartellino/domain/money";
import { computePackPriceCents } from "@cartellino/domain/quantity";
import { useState } from "react";
import { useHistory } from "@/hooks/state/useHistory";
import { useCurrentStore } from "@/hooks/useCurrentStore";

function convertDraft(text, { isUnitPrice, product }) {
  const typed = parsePrice(text);
  if (typed.error || !isUnitPrice) return typed;
  return validatePriceCents(computePackPriceCents(typed.cents, product));
}

/** The state of the Add price sheet. `correction` is an `OwnPrice` that the new price replaces. */
export function usePriceDraft({ product, initialStore, correction }) {
  const [text, setText] = useState("");
  const [isPromo, setIsPromo] = useState(correction?.price.isPromo ?? false);
  const [isUnitPrice, setIsUnitPrice] = useState(false);
  const [openedAt] = useState(Date.now);
  const remembered = useHistory("rememberedStore");
  const currentStore = useCurrentStore();
  const [pinnedStore, setPinnedStore] = useState(initialStore);

  // A store picked or added while the sheet is open holds at any distance.
  const pickedStore = remembered?.selectedAt >= openedAt ? remembered.store : undefined;
  const { cents, error } = convertDraft(text, { isUnitPrice, product });
  return {
    text,
    setText(newText) {
      // Once the user types, a new GPS fix must not change the store under them.
      setPinnedStore(pinnedStore ?? currentStore);
      setText(newText);
    },
    isPromo,
    setIsPromo,
    isUnitPrice,
    setIsUnitPrice,
    priceCents: cents,
    error,
    store: correction?.price.store ?? pickedStore ?? pinnedStore ?? currentStore,
  };
}
