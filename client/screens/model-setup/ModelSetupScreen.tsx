import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/button";
import type { IconName } from "@/components/icon";
import { Notice } from "@/components/notice";
import { PrivacyCard } from "@/components/privacy-card";
import { Screen } from "@/components/screen";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useWideWindow } from "@/hooks/use-wide-window";
import type { ModelState } from "@shared/model/model";

import { ModelHero } from "./model-hero";

interface Action {
  title: string;
  icon: IconName;
  /** Without one, the button only says what is going on. */
  command?: "download" | "pause";
}

const ACTIONS: Record<ModelState, Action> = {
  absent: { title: "Download", icon: "download", command: "download" },
  downloading: { title: "Pause", icon: "pause", command: "pause" },
  paused: { title: "Resume", icon: "download", command: "download" },
  failed: { title: "Retry", icon: "refresh-cw", command: "download" },
  verifying: { title: "Checking the file", icon: "shield" },
  ready: { title: "Ready", icon: "check" },
};

const LOW_MEMORY =
  "This device has less than 6 GB of memory. Speech may be slow, and long texts may not finish.";

export function ModelSetupScreen(): ReactElement {
  const { model } = useStudio();
  const status = useStore(model.store);
  const { error, attempt } = useAttempt();
  const wide = useWideWindow();
  const { title, icon, command } = ACTIONS[status.state];
  const problem = error ?? status.lastError;

  const action = (
    <>
      {problem ? (
        <Notice
          tone={status.pausedBy === "network" ? "warning" : "error"}
          message={problem}
          testID="model-error"
        />
      ) : null}
      <Button
        title={title}
        icon={icon}
        variant={command === "pause" ? "secondary" : "primary"}
        disabled={!command}
        onPress={() => command && attempt("The download failed", () => model[command]())}
        testID="model-action"
      />
    </>
  );

  return (
    <Screen footer={!wide && action} testID="model-setup-screen">
      <View style={[styles.page, wide && styles.columns]}>
        <View style={wide ? styles.column : styles.hero}>
          <ModelHero status={status} />
        </View>
        <View style={[styles.details, wide && styles.column]}>
          {model.lowMemory && (
            <Notice tone="warning" message={LOW_MEMORY} testID="memory-warning" />
          )}
          <PrivacyCard />
          {wide && action}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.md, paddingTop: space.lg },
  columns: { flexDirection: "row", gap: space.xxxl, paddingBottom: space.lg },
  column: { flex: 1 },
  hero: { flexGrow: 1 },
  details: { justifyContent: "center", gap: space.md },
});
