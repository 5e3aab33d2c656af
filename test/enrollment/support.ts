import { expect, onTestFinished } from "vitest";

import { createEnrollment, type EnrollmentStep } from "@shared/enrollment/enrollment";
import type { Platform } from "@shared/platform";
import { openStudio } from "@shared/studio";

import { babble } from "../metering/signals";
import { readyStudio } from "../support/studio";
import { until } from "../support/until";
import { createStandInMicrophone } from "./stand-in-microphone";

const isWiped = (samples: Float32Array) => samples.every((x) => x === 0);

/** A studio with a microphone. After the test, none is open and all that it heard is wiped. */
export async function setUp(chunkDelayMs = 0) {
  const { device } = await readyStudio({ chunkDelayMs });
  const { microphone, mic } = createStandInMicrophone();
  let platform!: Platform;
  const studio = await device.boot((given) => openStudio((platform = given)), { microphone });

  function begin(voiceId?: string) {
    const enrollment = createEnrollment(platform, studio, voiceId);
    const { recorder } = enrollment;
    const end = enrollment.begin();
    enrollment.setFocused(true);

    const recordings: Float32Array[] = [];
    const { handOver } = recorder;
    recorder.handOver = () => {
      const recording = handOver();
      if (recording) recordings.push(recording.samples);
      return recording;
    };
    onTestFinished(async () => {
      end();
      await expect.poll(() => [...recordings, ...mic.buffers].every(isWiped)).toBe(true);
      await expect.poll(mic.openCount).toBe(0);
    });

    const phase = (wanted: string) =>
      until(recorder.store, ({ status }) => status.phase === wanted);
    async function startTake() {
      enrollment.consent();
      await phase("checking");
      recorder.record();
    }
    return {
      enrollment,
      recorder,
      end,
      phase,
      startTake,
      status: () => recorder.store.getState().status,
      allWiped: () => recordings.length > 0 && recordings.every(isWiped),
      step: (name: EnrollmentStep["name"]) => until(enrollment.store, (step) => step.name === name),
      async startCloning() {
        await startTake();
        mic.play(babble(6, -22));
        recorder.stop();
        enrollment.clone();
      },
    };
  }

  const ownVoices = () => studio.voices.store.getState().voices.filter((v) => v.kind === "custom");
  return { device, studio, mic, begin, ownVoices };
}
