import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppIconButton, AppText, Card } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import type { GrowState } from '@/domain/plan/dayPlan';
import { listCurrentPots } from '@/domain/room/room';
import { buildCanvasLayout, getGridStepCm } from '@/domain/room/roomCanvas';
import {
  isItemCovered,
  listLayoutItems,
  type Bounds,
  type LayoutItem,
} from '@/domain/room/roomLayout';
import type { Stage } from '@/domain/stage';
import { useCanWrite } from '@/hooks/billing/useEntitlement';
import { useCanvasGestures } from '@/hooks/room/useCanvasGestures';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { CanvasPot } from './CanvasPot';
import { LampFootprint } from './LampFootprint';
import { LampHousing } from './LampHousing';
import { RoomOutline } from './RoomOutline';

/** The page gutter and the card's border, on both sides. */
export const CANVAS_HORIZONTAL_INSET = 2 * (SPACING.lg + 1);
/** Leaves part of the page free for scrolling, however full the room is. */
const MAX_WINDOW_HEIGHT_SHARE = 0.45;

interface RoomCanvasProps {
  state: GrowState;
  stage: Stage;
  overlaps: Bounds[];
}

export function RoomCanvas({
  state: { grow, pots, lamps },
  stage,
  overlaps,
}: RoomCanvasProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(buildStyles);
  const { formatDimensions, formatQuantity } = useFormatter();
  const canWrite = useCanWrite();
  const windowSize = useWindowDimensions();
  const { id: growId, room } = grow;
  const gridStepCm = getGridStepCm(room, useUnitPreferences().unitSystem);
  const layout = buildCanvasLayout(
    room,
    windowSize.width - CANVAS_HORIZONTAL_INSET,
    windowSize.height * MAX_WINDOW_HEIGHT_SHARE
  );
  const { width, height, origin, pointsPerCm } = layout;
  const items = useMemo(
    () => listLayoutItems(room, listCurrentPots(pots), lamps),
    [room, pots, lamps]
  );

  const { gesture, drag, viewport, settledZoom, resetZoom } = useCanvasGestures(
    {
      growId,
      room,
      layout,
      items,
      onTapItem: ({ kind, id }) =>
        kind === 'pot'
          ? navigation.navigate('PotDetail', { growId, potId: id })
          : navigation.navigate('LampEditor', { growId, lampId: id }),
    }
  );
  const viewportStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
  });
  const canvas = { drag, pointsPerCm, zoom: settledZoom };
  const floorFrame = {
    left: origin.x,
    top: origin.y,
    width: room.widthCm * pointsPerCm,
    height: room.depthCm * pointsPerCm,
  };

  function renderItem(item: LayoutItem) {
    const pot = pots.find(({ id }) => id === item.id);
    if (pot)
      return <CanvasPot key={pot.id} canvas={canvas} pot={pot} stage={stage} />;
    const lamp = lamps.find(({ id }) => id === item.id);
    return (
      lamp && (
        <LampHousing
          key={lamp.id}
          canvas={canvas}
          lamp={lamp}
          size={item}
          isCovered={isItemCovered(item, items)}
        />
      )
    );
  }

  return (
    <Card gap="none" style={styles.card}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('room.canvas.label', {
            size: formatDimensions(room.widthCm, room.depthCm),
          })}
          style={[styles.canvas, { width, height }]}
        >
          <Animated.View aria-hidden style={[styles.drawing, viewportStyle]}>
            <View style={[styles.floor, styles.clipped, floorFrame]}>
              {lamps.map(lamp => (
                <LampFootprint key={lamp.id} canvas={canvas} lamp={lamp} />
              ))}
            </View>
            <RoomOutline
              room={room}
              layout={layout}
              gridStepCm={gridStepCm}
              overlaps={overlaps}
              zoom={settledZoom}
            />
            <View style={[styles.floor, floorFrame]}>
              {items.map(renderItem)}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {settledZoom > 1 && (
        <View style={styles.resetButton}>
          <AppIconButton
            icon="contract-outline"
            label={t('room.canvas.resetZoom')}
            onPress={resetZoom}
          />
        </View>
      )}
      <AppText
        variant="caption"
        color="muted"
        align="center"
        style={styles.hint}
      >
        {t(canWrite ? 'room.canvas.hint' : 'room.canvas.readOnlyHint', {
          step: formatQuantity(gridStepCm, 'roundedLength'),
        })}
      </AppText>
    </Card>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: { paddingHorizontal: 0, paddingVertical: 0 },
    canvas: {
      overflow: 'hidden',
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    drawing: { flex: 1, transformOrigin: 'top left', pointerEvents: 'none' },
    floor: { position: 'absolute' },
    clipped: { overflow: 'hidden' },
    resetButton: {
      position: 'absolute',
      top: SPACING.sm,
      right: SPACING.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.card,
      boxShadow: `0 2px 8px ${colors.floatingShadow}`,
    },
    hint: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  });
