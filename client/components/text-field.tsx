import type { ReactElement, ReactNode } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { radius, sizes, space } from "@/constants/theme";
import { useInput } from "@/hooks/use-input";

import { AppText } from "./app-text";
import { FieldError } from "./field-error";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  error?: string | null;
  /** A control after the input. */
  accessory?: ReactNode;
  /** Its error takes the same id with "-error". */
  testID: string;
}

/** One line of input, with its label above and its error below. */
export function TextField({ label, error, accessory, ...props }: TextFieldProps): ReactElement {
  const { boxStyle, textStyle, inputProps } = useInput(label, error);
  return (
    <View style={styles.field}>
      <AppText variant="overline" color="secondary" aria-hidden>
        {label}
      </AppText>
      <View style={styles.row}>
        <View style={[styles.box, boxStyle]}>
          <TextInput {...inputProps} {...props} style={[textStyle, styles.input]} />
        </View>
        {accessory}
      </View>
      {error ? <FieldError message={error} testID={`${props.testID}-error`} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  box: { flex: 1, borderRadius: radius.field },
  // With a line height, iOS sets a single line off centre.
  input: {
    minHeight: sizes.target,
    lineHeight: undefined,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
