import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppPressable, type AppPressableProps } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Icon, type IconName } from "@/components/icon";
import { IconDisc } from "@/components/icon-disc";
import { space } from "@/constants/theme";

interface SettingRowProps {
  icon: IconName;
  title: string;
  /** A line under the title. */
  detail?: string;
  /** A figure at the end of the title's line. */
  value?: string;
  destructive?: boolean;
  /** Its detail and value take the same id with "-detail" and "-value". */
  testID: string;
}

/** A row that tells something, or that heads the control below it. */
export function SettingRow(props: SettingRowProps): ReactElement {
  return (
    <View accessible style={styles.row} testID={props.testID}>
      <RowContent {...props} />
    </View>
  );
}

interface SettingButtonProps
  extends SettingRowProps, Pick<AppPressableProps, "onPress" | "disabled" | "aria-expanded"> {
  chevron?: "right" | "down" | "up";
}

/** A row that does something. */
export function SettingButton(props: SettingButtonProps): ReactElement {
  const { icon, title, detail, value, destructive, chevron, ...pressable } = props;
  return (
    <AppPressable
      {...pressable}
      label={[title, value, detail].filter(Boolean).join(", ")}
      style={styles.row}
    >
      <RowContent {...props} />
      {chevron && <Icon name={`chevron-${chevron}`} color="secondary" />}
    </AppPressable>
  );
}

function RowContent(props: SettingRowProps): ReactElement {
  const { icon, title, detail, value, destructive, testID } = props;
  return (
    <>
      <IconDisc icon={icon} tone={destructive ? "error" : "accent"} />
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant="control" color={destructive ? "error" : "text"} style={styles.title}>
            {title}
          </AppText>
          {value ? (
            <AppText variant="control" color="secondary" tabular testID={`${testID}-value`}>
              {value}
            </AppText>
          ) : null}
        </View>
        {detail ? (
          <AppText variant="small" color="secondary" testID={`${testID}-detail`}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  title: { flexShrink: 1 },
});
