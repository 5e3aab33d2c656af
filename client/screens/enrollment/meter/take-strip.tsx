import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { space } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import type { Recorder, RecorderState } from "@shared/enrollment/recorder";
import { LONGEST_TAKE_MS, SHORTEST_TAKE_MS } from "@shared/enrollment/verdict";
import { BANDS, type Band } from "@shared/metering/bands";
import { framesIn } from "@shared/metering/frames";
import { COLUMN_FRAMES, stripColumns } from "@shared/metering/strip";

import { AxisLabels } from "./axis-labels";
import { BAND_COLORS, growthAt, strokePath } from "./look";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const heightAt = (width: number): number => 40 * growthAt(width);
const COLUMNS = framesIn(LONGEST_TAKE_MS) / COLUMN_FRAMES;
/** A path that draws nothing. An empty one is not taken as a change. */
const NOTHING = "M0 0";

const MARKS = [SHORTEST_TAKE_MS, LONGEST_TAKE_MS].map((ms) => ({
  text: `${ms / 1000} s`,
  at: ms / LONGEST_TAKE_MS,
}));

interface TakeStripProps {
  recorder: Recorder;
  width: number;
}

type Paths = Partial<Record<Band, string>>;

const columnWidth = (width: number): number => (0.64 * width) / COLUMNS;

/** The columns of each band as one path. They are drawn anew for each buffer, with no render. */
function usePaths({ recorder, width }: TakeStripProps): SharedValue<Paths> {
  const paths = useSharedValue<Paths>({});
  useEffect(() => {
    function draw({ frames }: RecorderState): void {
      const drawn: Paths = {};
      stripColumns(frames).forEach(({ band, height }, at) => {
        const length = height * (heightAt(width) - columnWidth(width));
        drawn[band] =
          (drawn[band] ?? "") + strokePath(((at + 0.5) * width) / COLUMNS, length, heightAt(width));
      });
      paths.set(drawn);
    }
    draw(recorder.store.getState());
    return recorder.store.subscribe(draw);
  }, [recorder, width, paths]);
  return paths;
}

function BandColumns(props: {
  paths: SharedValue<Paths>;
  band: Band;
  width: number;
}): ReactElement {
  const { paths, band, width } = props;
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[band] ?? NOTHING }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      stroke={colors[BAND_COLORS[band]]}
      strokeWidth={columnWidth(width)}
      strokeLinecap="round"
      testID={`strip-${band}`}
    />
  );
}

/** The whole take, on a line of dots that is 30 s long. */
export function TakeStrip({ recorder, width }: TakeStripProps): ReactElement {
  const { colors } = useTheme();
  const paths = usePaths({ recorder, width });
  const height = heightAt(width);
  const dots = Array.from({ length: COLUMNS }, (_, at) =>
    strokePath(((at + 0.5) * width) / COLUMNS, 0, height),
  );
  const marks = MARKS.map(({ at }) => strokePath(at * width - 0.5, height, height));
  return (
    <View aria-hidden style={styles.strip}>
      <Svg width={width} height={height}>
        <Path d={dots.join("")} stroke={colors.track} strokeWidth={1.5} strokeLinecap="round" />
        <Path d={marks.join("")} stroke={colors.outline} strokeWidth={1} />
        {BANDS.map((band) => (
          <BandColumns key={band} paths={paths} width={width} band={band} />
        ))}
      </Svg>
      <AxisLabels labels={MARKS} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.xs / 2 },
});
