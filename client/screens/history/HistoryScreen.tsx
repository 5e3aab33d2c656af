import { useCallback, useState, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/button";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { EmptyState } from "@/components/empty-state";
import { ListDetail } from "@/components/list-detail";
import { ListHeading } from "@/components/list-heading";
import { Screen } from "@/components/screen";
import { SettingsButton } from "@/components/settings-button";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useStopOnLeave } from "@/hooks/use-playback";
import { useWideWindow } from "@/hooks/use-wide-window";
import { formatQuantity } from "@/lib/format";
import type { TabScreenProps } from "@/navigation/routes";
import { ResultView } from "@/screens/result/result-view";

import { EntryRow } from "./entry-row";
import { useShownEntry } from "./use-shown-entry";

/** Enough rows to fill a tall phone. */
const FIRST_ROWS = 7;

export function HistoryScreen({ navigation }: TabScreenProps<"History">): ReactElement {
  const { history } = useStudio();
  const entries = useStore(history.store, (state) => state.entries);
  const wide = useWideWindow();
  const [shown, show] = useShownEntry(entries, wide);
  const [clearing, setClearing] = useState(false);
  useStopOnLeave();

  const handleOpen = useCallback(
    (generationId: string) =>
      wide ? show({ generationId }) : navigation.navigate("Result", { generationId }),
    [wide, show, navigation],
  );

  if (entries.length === 0) {
    return (
      <Screen title="History" actions={<SettingsButton />} testID="history-screen">
        <EmptyState icon="clock" title="Your generations appear here." testID="history-empty">
          <Button title="Compose speech" onPress={() => navigation.navigate("Compose")} />
        </EmptyState>
      </Screen>
    );
  }

  const count = formatQuantity(entries.length, "entry", "entries");
  return (
    <>
      <ListDetail
        list={
          <Screen
            title="History"
            actions={<SettingsButton />}
            scrolls={false}
            testID="history-screen"
          >
            <FlatList
              data={entries}
              extraData={shown?.generationId}
              initialNumToRender={FIRST_ROWS}
              windowSize={5}
              contentContainerStyle={styles.list}
              ListHeaderComponent={
                <ListHeading
                  title={count}
                  action={{ title: "Clear all", onPress: () => setClearing(true) }}
                />
              }
              ListHeaderComponentStyle={styles.heading}
              renderItem={({ item }) => (
                <EntryRow
                  entry={item}
                  selected={item.id === shown?.generationId}
                  onOpen={handleOpen}
                />
              )}
              testID="history-list"
            />
          </Screen>
        }
        detail={
          <Screen title="Result">
            {shown && (
              <ResultView
                {...shown}
                onRegenerated={(generationId) =>
                  show({ generationId, autoPlay: navigation.isFocused() })
                }
              />
            )}
          </Screen>
        }
      />
      {clearing && (
        <ConfirmDialog
          title="Clear all history?"
          subject={count}
          message="Their text, audio and videos are deleted from this device for good. Your voices stay."
          confirmTitle="Clear all"
          failure="The history could not be cleared"
          onConfirm={history.clear}
          onClose={() => setClearing(false)}
          testID="clear-history"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.lg },
  heading: { marginBottom: -space.xs },
});
