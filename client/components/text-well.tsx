import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { radius, space } from "@/constants/theme";
import { useInput } from "@/hooks/use-input";
import { formatCount } from "@/lib/format";
import { countCharacters } from "@shared/text/limits";

import { AppText } from "./app-text";
import { FieldError } from "./field-error";

interface TextWellProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** In characters. Longer text is kept and flagged, so that a paste loses nothing. */
  limit: number;
  error?: string | null;
  /** The well grows past this to fill its parent, and long text scrolls inside it. */
  minHeight: number;
  /** Its counter and error take the same id with "-counter" and "-error". */
  testID: string;
}

/** The field for text to be spoken, with its counter inside. */
export function TextWell({
  label,
  limit,
  error,
  minHeight,
  ...props
}: TextWellProps): ReactElement {
  const count = countCharacters(props.value);
  const tooLong = count > limit;
  const problem = tooLong ? `Shorten the text to ${formatCount(limit)} characters.` : error;
  const { boxStyle, textStyle, inputProps } = useInput(label, problem);
  return (
    <View style={styles.field}>
      <View style={[styles.well, boxStyle, { minHeight }]}>
        <View style={styles.room}>
          <TextInput {...inputProps} {...props} multiline style={[textStyle, styles.input]} />
        </View>
        <AppText
          variant="caption"
          color={tooLong ? "error" : "secondary"}
          tabular
          accessibilityLabel={`${count} of ${limit} characters`}
          style={styles.counter}
          testID={`${props.testID}-counter`}
        >
          {formatCount(count)} / {formatCount(limit)}
        </AppText>
      </View>
      {problem ? <FieldError message={problem} testID={`${props.testID}-error`} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: space.sm },
  well: { flexGrow: 1, borderRadius: radius.card, paddingVertical: space.md, gap: space.xs },
  room: { flex: 1 },
  input: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: 0,
    textAlignVertical: "top",
  },
  counter: { alignSelf: "flex-end", paddingHorizontal: space.lg },
});
