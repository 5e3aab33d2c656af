import type { ReactElement } from "react";

import { parseSeed, SEED_RANGE_MESSAGE } from "@shared/speech/seed";

import { IconButton } from "./icon-button";
import { TextField } from "./text-field";

interface SeedFieldProps {
  /** As typed. `parseSeed` gives the seed. */
  value: string;
  onChangeText: (typed: string) => void;
  onRoll: () => void;
  /** Its dice take the same id with "-dice". */
  testID?: string;
}

export function SeedField(props: SeedFieldProps): ReactElement {
  const { value, onChangeText, onRoll, testID = "seed" } = props;
  return (
    <TextField
      label="Seed"
      value={value}
      onChangeText={onChangeText}
      error={parseSeed(value) === null ? SEED_RANGE_MESSAGE : null}
      inputMode="numeric"
      enterKeyHint="done"
      autoComplete="off"
      selectTextOnFocus
      accessory={
        <IconButton
          icon="dice"
          label="Draw a random seed"
          variant="tinted"
          onPress={onRoll}
          testID={`${testID}-dice`}
        />
      }
      testID={testID}
    />
  );
}
