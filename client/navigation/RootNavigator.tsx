import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ReactElement } from "react";
import { useStore } from "zustand";

import { useStudio } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { EnrollmentScreen } from "@/screens/enrollment/EnrollmentScreen";
import { ModelSetupScreen } from "@/screens/model-setup/ModelSetupScreen";
import { ResultScreen } from "@/screens/result/ResultScreen";
import { LicencesScreen } from "@/screens/settings/LicencesScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { VideoExportScreen } from "@/screens/video/VideoExportScreen";
import { VoicePickerScreen } from "@/screens/VoicePickerScreen";

import type { RootParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootParamList>();

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
  }, [scheme, colors]);
}

/** Until the model is ready, Model setup is the only screen that exists. */
export function RootNavigator(): ReactElement {
  const modelReady = useStore(useStudio().model.store, ({ state }) => state === "ready");
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      {/* Screens draw their own headers, which follow the zoom setting. */}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {modelReady ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="VoicePicker" component={VoicePickerScreen} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="VideoExport" component={VideoExportScreen} />
            <Stack.Screen name="Enrollment" component={EnrollmentScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <Stack.Screen name="ModelSetup" component={ModelSetupScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
