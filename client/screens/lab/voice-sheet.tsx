import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { AppModal } from "@/components/app-modal";
import { Button } from "@/components/button";
import { ListHeading } from "@/components/list-heading";
import { Notice } from "@/components/notice";
import { Screen } from "@/components/screen";
import { VoiceOption } from "@/components/voice-option";
import { space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { MAX_LAB_VOICES } from "@shared/lab/lab";

/** The list in which the Lab's voices are ticked. It is open for as long as it is rendered. */
export function VoiceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { lab } = useStudio();
  const candidates = useStore(lab.store, (state) => state.candidates);
  const ids = useStore(lab.store, (state) => state.selected).map(({ id }) => id);
  const { error, attempt } = useAttempt();

  function handleSelect(voiceIds: string[]): void {
    attempt("The voices could not be selected", () => lab.select(voiceIds));
  }

  function handleToggle(id: string): void {
    handleSelect(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
  }

  const footer = (
    <>
      {error ? <Notice tone="error" message={error} testID="lab-selection-error" /> : null}
      <Button title="Done" onPress={onClose} />
    </>
  );

  return (
    <AppModal animationType="slide" onRequestClose={onClose} aria-label="Voices to compare">
      {/* It covers the tab bar, so it has safe areas of its own. */}
      <BottomTabBarHeightContext value={undefined}>
        <SafeAreaProvider>
          <Screen title="Lab voices" onBack={onClose} footer={footer} scrolls={false} narrow>
            <ListHeading
              title={`${ids.length} of ${MAX_LAB_VOICES} chosen`}
              action={{
                title: "Clear",
                disabled: ids.length === 0,
                onPress: () => handleSelect([]),
              }}
            />
            <FlatList
              data={candidates}
              extraData={ids}
              contentContainerStyle={styles.list}
              renderItem={({ item }) => (
                <VoiceOption
                  voice={item}
                  role="checkbox"
                  checked={ids.includes(item.id)}
                  onPress={() => handleToggle(item.id)}
                />
              )}
            />
          </Screen>
        </SafeAreaProvider>
      </BottomTabBarHeightContext>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.lg },
});
