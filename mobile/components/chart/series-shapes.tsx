import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { Point } from 'victory-native/lib/components/victory-primitives/point';

/**
 * Victory sets `d` and `style`. Its default `pathComponent` adds accessibility props that
 * react-native-svg does not support.
 */
function SeriesPath({ d, style }: { d?: string; style?: PathProps }): ReactElement {
  return <Path d={d} {...style} />;
}

/** The `dataComponent` of each series type. */
export const SERIES_SHAPES = {
  area: <Area pathComponent={<SeriesPath />} />,
  line: <Curve pathComponent={<SeriesPath />} />,
  point: <Point pathComponent={<SeriesPath />} />,
};
