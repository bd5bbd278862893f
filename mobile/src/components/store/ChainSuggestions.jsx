import { useWatch } from "react-hook-form";
import { Chip, ChipScroll } from "@/components/input/Chip";
import { useChainSuggestions } from "@/hooks/queries/useStores";
import { useDebouncedText } from "@/hooks/useDebouncedText";

export function ChainSuggestions({ control, onSelect }) {
  const text = useDebouncedText(useWatch({ control, name: "chain" }));
  const chains = useChainSuggestions(text).data ?? [];
  return (
    <ChipScroll>
      {chains.map((chain) => (
        <Chip
          key={chain}
          role="radio"
          label={chain}
          isSelected={chain === text}
          onPress={() => onSelect(chain)}
        />
      ))}
    </ChipScroll>
  );
}
