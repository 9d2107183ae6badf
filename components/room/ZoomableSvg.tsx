import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

interface ZoomableSvgProps extends PropsWithChildren {
  width: number;
  height: number;
  viewBox?: string;
  zoom: number;
}

/** Bounds the memory of one bitmap. */
const MAX_RASTER_SIZE = 720;

/** A phone rasterizes an SVG at its layout size, so this lays it out at the zoomed size and scales it back. */
export function ZoomableSvg({
  width,
  height,
  viewBox = `0 0 ${width} ${height}`,
  zoom,
  children,
}: ZoomableSvgProps) {
  const resolution = Math.min(zoom, MAX_RASTER_SIZE / Math.max(width, height));
  const size = { width: width * resolution, height: height * resolution };
  return (
    <View
      style={[styles.frame, size, { transform: [{ scale: 1 / resolution }] }]}
    >
      <Svg {...size} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
