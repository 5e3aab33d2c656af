import type { ReactElement } from "react";
import { Modal, type ModalProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

/** A modal that reaches under the system's bars, turns with the device and honours reduced motion. */
export function AppModal({ animationType, ...props }: ModalProps): ReactElement {
  return (
    <Modal
      {...props}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? "none" : animationType}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
    />
  );
}
