import { useWindowDimensions } from "react-native";

const SHORT_SCREEN_HEIGHT = 720;

export function useIsShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_SCREEN_HEIGHT;
}
