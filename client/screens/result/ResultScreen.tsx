import type { ReactElement } from "react";

import { Screen } from "@/components/screen";
import type { RootScreenProps } from "@/navigation/routes";

import { ResultView } from "./result-view";

export function ResultScreen({ navigation, route }: RootScreenProps<"Result">): ReactElement {
  return (
    <Screen title="Result" onBack={navigation.goBack} testID="result-screen">
      <ResultView
        {...route.params}
        onRegenerated={(generationId) =>
          navigation.setParams({ generationId, autoPlay: navigation.isFocused() })
        }
      />
    </Screen>
  );
}
