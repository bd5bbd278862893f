import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useLayoutEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ICON_FONT } from "@/components/common/Icon";
import { CrashScreen, ErrorBoundary } from "@/components/feedback/ErrorBoundary";
import { FONT_ASSETS } from "@/constants/typography";
import { AppearanceProvider } from "@/contexts/AppearanceProvider";
import { ServicesContext } from "@/contexts/ServicesContext";
import { AppNavigation } from "@/navigation/AppNavigation";
import { startServices } from "@/services/lifecycle";
import { createServices } from "@/services/services";

SplashScreen.preventAutoHideAsync();

function RunningApp({ services }) {
  const theme = useStore(services.preferencesStore, (preferences) => preferences.theme);
  const language = useStore(services.preferencesStore, (preferences) => preferences.language);
  // A layout effect, so that the network state is known before the first query starts.
  useLayoutEffect(() => startServices(services), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <AppearanceProvider theme={theme} language={language}>
          <ErrorBoundary>
            {(hasRestarted) => <AppNavigation startsOnScan={hasRestarted} />}
          </ErrorBoundary>
        </AppearanceProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** @param {{ adapters: ReturnType<typeof import("@/adapters/deviceAdapters").createDeviceAdapters> }} props */
export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT });
  const [startup, setStartup] = useState();
  const isReady = Boolean(startup && (areFontsLoaded || fontError));

  useEffect(() => {
    if (startup) return;
    createServices(adapters).then(
      (services) => setStartup({ services }),
      (error) => {
        console.error("The stored state could not be restored", error);
        setStartup({ error });
      },
    );
  }, [adapters, startup]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {startup.services ? (
          <RunningApp services={startup.services} />
        ) : (
          <AppearanceProvider>
            <CrashScreen onRestart={() => setStartup(undefined)} />
          </AppearanceProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
