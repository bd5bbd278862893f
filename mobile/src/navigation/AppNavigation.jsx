import {
  DefaultTheme,
  NavigationContainer,
  getStateFromPath,
  useNavigation,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { useTheme } from "react-native-paper";
import { DialogHost } from "@/components/overlay/DialogHost";
import { SnackbarHost } from "@/components/overlay/SnackbarHost";
import { useServices } from "@/contexts/ServicesContext";
import { useOfflineMirror } from "@/hooks/queries/useOfflineMirror";
import { useSession } from "@/hooks/state/useSession";
import { useGlobalTopics } from "@/hooks/useGlobalTopics";
import { RootNavigator } from "@/navigation/RootNavigator";

const LINKING = {
  prefixes: ["cartellino://"],
  config: { initialRouteName: "Tabs", screens: { ProductDetail: "product/:productId" } },
  // A link names a product and nothing else: its query must not set other route parameters.
  getStateFromPath: (path, config) => getStateFromPath(path.split("?")[0], config),
};

/** The effects that belong to no screen. It mounts once the navigator is ready. */
function AppEffects() {
  const navigation = useNavigation();
  const { historyStore } = useServices();
  const { isExpired } = useSession();
  useOfflineMirror();
  useGlobalTopics();

  useEffect(() => {
    if (isExpired) navigation.navigate("SignIn", { reason: "expired" });
  }, [isExpired, navigation]);

  useEffect(() => {
    const { interruptedForm } = historyStore.getState();
    if (interruptedForm) navigation.navigate("ProductForm", interruptedForm);
  }, [historyStore, navigation]);

  return null;
}

/** With `startsOnScan`, the link that launched the app is not opened. */
export function AppNavigation({ startsOnScan }) {
  const { dark, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      initialState={startsOnScan ? { routes: [{ name: "Tabs" }] } : undefined}
      onReady={() => setIsReady(true)}
    >
      <StatusBar style={dark ? "light" : "dark"} />
      <RootNavigator />
      <SnackbarHost />
      <DialogHost />
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
