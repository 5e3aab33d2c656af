import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Compose: undefined;
  Voices: undefined;
  Lab: undefined;
  History: undefined;
};

export type RootParamList = {
  ModelSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  VoicePicker: undefined;
  Result: { generationId: string; autoPlay?: boolean };
  VideoExport: { generationId: string };
  /** With `voiceId`, records that voice again. */
  Enrollment: { voiceId?: string } | undefined;
  Settings: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootParamList>
>;
