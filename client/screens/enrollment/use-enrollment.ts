import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo } from "react";

import { usePlatform, useStudio } from "@/contexts/services-context";
import { withQuiet } from "@/lib/quiet";
import { createEnrollment, type Enrollment } from "@shared/enrollment/enrollment";

/** An enrollment that lasts as long as the component, and listens only while it is in front. */
export function useEnrollment(voiceId: string | undefined): Enrollment {
  const platform = usePlatform();
  const studio = useStudio();
  const enrollment = useMemo(() => {
    const microphone = withQuiet(platform.microphone);
    return createEnrollment({ ...platform, microphone }, studio, voiceId);
  }, [platform, studio, voiceId]);

  const focused = useIsFocused();
  useEffect(() => enrollment.begin(), [enrollment]);
  useEffect(() => enrollment.setFocused(focused), [enrollment, focused]);
  return enrollment;
}
