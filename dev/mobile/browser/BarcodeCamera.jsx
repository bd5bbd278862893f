import { useEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";

const DEMO_BARCODE = "8001234567897";
const BAR_WIDTHS = [..."111321111231222212214112311111111231111413121213311213121112311"].map(
  Number,
);

/** Draws a label under the guide frame. Clicking it reads the demo barcode twice, as a camera would. */
export function BarcodeCamera({ isTorchOn, onRead }) {
  function readBarcode() {
    onRead(DEMO_BARCODE);
    onRead(DEMO_BARCODE);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.shelf]}>
      <Pressable
        role="button"
        aria-label="Demo barcode"
        onPress={readBarcode}
        style={[styles.label, isTorchOn && styles.litLabel]}
      >
        {BAR_WIDTHS.map((width, index) => (
          <View
            key={index}
            style={{
              width: width * 1.8,
              height: 90,
              backgroundColor: index % 2 ? "transparent" : "#1c1c1c",
            }}
          />
        ))}
      </Pressable>
    </View>
  );
}

export function FailingCamera({ onError }) {
  useEffect(() => {
    onError();
  }, [onError]);
  return null;
}

const styles = StyleSheet.create({
  shelf: {
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: 86,
    backgroundImage: "radial-gradient(#b5ad98, #3c4144)",
  },
  label: {
    width: 284,
    height: 192,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 18,
    backgroundColor: "#d9d4c7",
  },
  litLabel: { backgroundColor: "#fffdf5" },
});
