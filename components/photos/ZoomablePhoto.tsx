import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Photo } from '@/domain/photos/photo';
import { useFormatter } from '@/hooks/useFormatter';
import { PhotoImage } from './PhotoImage';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  photo: Photo;
  /** Called for a swipe while not zoomed in: 1 to the left, -1 to the right. */
  onSwipe?: (step: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** Pinch, double tap and pan, all on the UI thread. */
export function ZoomablePhoto({ photo, onSwipe, style }: ZoomablePhotoProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const center = useSharedValue({ x: 0, y: 0 });
  const transform = useSharedValue({ x: 0, y: 0, scale: 1 });

  /** Limits the offset so that the scaled photo still covers its frame. */
  function buildTransform(x: number, y: number, scale: number) {
    'worklet';
    const maxX = center.get().x * (scale - 1);
    const maxY = center.get().y * (scale - 1);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
  }

  /** Scales by `factor` while the point under the fingers stays in place. */
  function buildZoom(factor: number, focalX: number, focalY: number) {
    'worklet';
    const { x, y, scale } = transform.get();
    const newScale = clamp(scale * factor, 1, MAX_SCALE);
    const ratio = newScale / scale;
    return buildTransform(
      x * ratio + (focalX - center.get().x) * (1 - ratio),
      y * ratio + (focalY - center.get().y) * (1 - ratio),
      newScale
    );
  }

  const pinch = Gesture.Pinch().onChange(event =>
    transform.set(buildZoom(event.scaleChange, event.focalX, event.focalY))
  );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd(event => {
      const factor = transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(buildZoom(factor, event.x, event.y)));
    });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(buildTransform(x + changeX, y + changeY, scale));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe =
        isCompleted &&
        transform.get().scale === 1 &&
        Math.abs(translationX) > SWIPE_DISTANCE;
      if (onSwipe && isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        role="img"
        aria-label={t('photos.label', { date: formatDate(photo.date, 'full') })}
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          center.set({ x: layout.width / 2, y: layout.height / 2 })
        }
        style={[styles.frame, style]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <PhotoImage photo={photo} isFullSize />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
