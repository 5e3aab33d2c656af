import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import type { IconName } from "@/components/icon";
import { useWideWindow } from "@/hooks/use-wide-window";
import { ComposeScreen } from "@/screens/compose/ComposeScreen";
import { HistoryScreen } from "@/screens/history/HistoryScreen";
import { LabScreen } from "@/screens/lab/LabScreen";
import { VoicesScreen } from "@/screens/voices/VoicesScreen";

import type { TabParamList } from "./routes";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabParamList>();

const ICONS: Record<keyof TabParamList, IconName> = {
  Compose: "edit-3",
  Voices: "mic",
  Lab: "sliders",
  History: "clock",
};

/** One navigator serves both layouts, so resizing the window unmounts no screen. */
export function TabNavigator(): ReactElement {
  const wide = useWideWindow();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} icons={ICONS} sidebar={wide} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? "left" : "bottom" }}
    >
      <Tab.Screen name="Compose" component={ComposeScreen} />
      <Tab.Screen name="Voices" component={VoicesScreen} />
      <Tab.Screen name="Lab" component={LabScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
    </Tab.Navigator>
  );
}
