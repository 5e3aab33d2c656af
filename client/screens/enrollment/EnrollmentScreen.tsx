import type { ReactElement } from "react";

import type { RootScreenProps } from "@/navigation/routes";

import { EnrollmentFlow } from "./enrollment-flow";

export function EnrollmentScreen({
  navigation,
  route,
}: RootScreenProps<"Enrollment">): ReactElement {
  const goBack = (): void => navigation.goBack();
  return <EnrollmentFlow voiceId={route.params?.voiceId} onSaved={goBack} onClose={goBack} />;
}
