import { useId, type ReactElement } from "react";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { MARK_PATH, MARK_SIZE } from "@/constants/mark";
import { brand } from "@/constants/theme";

/** The logo mark in gold. It belongs on navy. */
export function Mark({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={brand.gold[0]} />
          <Stop offset="1" stopColor={brand.gold[1]} />
        </LinearGradient>
      </Defs>
      <Path d={MARK_PATH} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
