import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { Columns } from "@/components/columns";
import { Notice } from "@/components/notice";
import { ProgressBar } from "@/components/progress-bar";
import { Screen } from "@/components/screen";
import { WorkCard } from "@/components/work-card";
import type { RootScreenProps } from "@/navigation/routes";

import { LookCard } from "./look-card";
import { Poster, Stage } from "./preview";
import { ReadyCard } from "./ready-card";
import { useVideoExport } from "./use-video-export";
import { VideoPlayer } from "./video-player";

export function VideoExportScreen({
  navigation,
  route,
}: RootScreenProps<"VideoExport">): ReactElement {
  const { generationId } = route.params;
  const { phase, look, error, ...actions } = useVideoExport(generationId);

  function renderMainAction(): ReactElement {
    if (phase.name === "making") {
      return (
        <WorkCard title={`Making video ${phase.percent}%`} onCancel={actions.cancel} testID="video">
          <ProgressBar label="Making video" fraction={phase.percent / 100} />
        </WorkCard>
      );
    }
    return phase.name === "ready" ? (
      <Button title="Share video" icon="share" onPress={actions.share} testID="share-video" />
    ) : (
      <Button title="Make video" icon="film" onPress={actions.make} testID="make-video" />
    );
  }

  return (
    <Screen
      title="Video"
      onBack={navigation.goBack}
      testID="video-screen"
      footer={
        phase.name !== "opening" && (
          <>
            {error ? <Notice tone="error" message={error} testID="video-error" /> : null}
            {renderMainAction()}
          </>
        )
      }
    >
      {phase.name !== "opening" && (
        <Columns
          main={
            <Stage>
              {phase.name === "ready" ? (
                <VideoPlayer uri={phase.uri} />
              ) : (
                <Poster generationId={generationId} look={look} />
              )}
            </Stage>
          }
          side={
            phase.name === "ready" ? (
              <ReadyCard onEdit={actions.edit} />
            ) : (
              <LookCard
                look={look}
                disabled={phase.name === "making"}
                onChoosePicture={actions.choosePicture}
                onChange={actions.changeLook}
              />
            )
          }
        />
      )}
    </Screen>
  );
}
