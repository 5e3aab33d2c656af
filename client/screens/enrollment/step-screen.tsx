import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/app-text";
import { Screen } from "@/components/screen";
import type { Enrollment } from "@shared/enrollment/enrollment";

const STEPS = 4;

export interface StepHeader {
  title: string;
  onBack(): void;
}

export interface StepProps {
  enrollment: Enrollment;
  header: StepHeader;
}

interface StepScreenProps extends StepHeader {
  /** From 1. */
  step: number;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ step, ...props }: StepScreenProps): ReactElement {
  const count = (
    <AppText variant="small" color="secondary" maxScale={1} aria-label={`Step ${step} of ${STEPS}`}>
      {step} of {STEPS}
    </AppText>
  );
  return <Screen {...props} narrow actions={count} testID="enrollment" />;
}
