import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { loadAsync as loadFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ErrorBoundary } from "@/components/error-boundary";
import { ICON_FONTS } from "@/components/icon";
import { fonts } from "@/constants/theme";
import { ServicesContext, type Services } from "@/contexts/services-context";
import { ThemeProvider, useTheme } from "@/contexts/theme-context";
import { createPlayer } from "@/lib/player";
import { RootNavigator } from "@/navigation/RootNavigator";
import { RecoveryScreen } from "@/screens/RecoveryScreen";
import { RepairScreen } from "@/screens/RepairScreen";
import { repairLibrary, type Recovered } from "@shared/library/repair-library";
import type { Platform } from "@shared/platform";
import { DamagedLibraryError } from "@shared/storage/damage";
import { openStudio } from "@shared/studio";

const FONTS = { [fonts.bold]: Nunito_700Bold, [fonts.semiBold]: Nunito_600SemiBold, ...ICON_FONTS };

type Start = { services: Services } | { error: unknown };

/** The whole app, on the adapters that an entry point hands in. */
export function createApp(loadPlatform: () => Promise<Platform>): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  // Kept across tries, so that the adapters are made once.
  let platform: Platform | undefined;

  async function start(): Promise<Start> {
    try {
      await loadFonts(FONTS);
      platform ??= await loadPlatform();
      const studio = await openStudio(platform);
      return { services: { platform, studio, player: createPlayer(studio.history) } };
    } catch (error) {
      return { error };
    }
  }

  // Outside the component: Android can mount it anew while the process and its jobs live on.
  let starting: Promise<Start> | undefined;
  let repairing: Promise<Recovered> | undefined;

  /** A second repair would set the new library aside, so a remounted screen gets the first one's. */
  function repair(): Promise<Recovered> {
    repairing ??= repairLibrary(platform!).catch((error: unknown) => {
      repairing = undefined;
      throw error;
    });
    return repairing;
  }

  return function App(): ReactElement {
    const [started, setStarted] = useState<Start | null>(null);

    useEffect(() => {
      if (started) SplashScreen.hide();
      else void (starting ??= start()).then(setStarted);
    }, [started]);

    function handleRetry(): void {
      starting = undefined;
      repairing = undefined;
      setStarted(null);
    }

    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          {started && "services" in started && <RunningApp services={started.services} />}
          {started && "error" in started && (
            <ThemeProvider appearance="system">
              <SystemChrome />
              {started.error instanceof DamagedLibraryError ? (
                <RepairScreen repair={repair} onContinue={handleRetry} />
              ) : (
                <RecoveryScreen
                  title="Hushwren could not start"
                  error={started.error}
                  onRetry={handleRetry}
                />
              )}
            </ThemeProvider>
          )}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

function RunningApp({ services }: { services: Services }): ReactElement {
  const { store } = services.studio.settings;
  const appearance = useStore(store, (settings) => settings.appearance);
  const textZoom = useStore(store, (settings) => settings.textZoom);
  return (
    <ServicesContext value={services}>
      <ThemeProvider appearance={appearance} textZoom={textZoom}>
        <SystemChrome />
        <ErrorBoundary
          fallback={(error, retry) => (
            <RecoveryScreen title="Something went wrong" error={error} onRetry={retry} />
          )}
        >
          <RootNavigator />
        </ErrorBoundary>
      </ThemeProvider>
    </ServicesContext>
  );
}

/** Matches the status bar, and the window that shows during a rotation, to the theme. */
function SystemChrome(): ReactElement {
  const { scheme, colors } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);
  return <StatusBar style={scheme === "dark" ? "light" : "dark"} />;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
