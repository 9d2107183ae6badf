import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { G, Svg } from 'react-native-svg';
import { PotTopView } from '@/components/illustrations/PotTopView';
import { CANVAS_HORIZONTAL_INSET } from '@/components/room/RoomCanvas';
import { RoomOutline } from '@/components/room/RoomOutline';
import { Card } from '@/components/ui';
import type { GrowState } from '@/domain/plan/dayPlan';
import { listCurrentPots, type Room } from '@/domain/room/room';
import { buildCanvasLayout, getGridStepCm } from '@/domain/room/roomCanvas';
import { fitItemsToRoom, listLayoutItems } from '@/domain/room/roomLayout';
import { useDayPlan } from '@/hooks/today/useDayPlan';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';

const MAX_HEIGHT = 280;

interface RoomPreviewProps {
  state: GrowState;
  room: Room;
}

/** The grow's pots where they will stand once its room has the size of `room`. */
export function RoomPreview({ state, room }: RoomPreviewProps) {
  const { stage } = useDayPlan(state).progress;
  const { unitSystem } = useUnitPreferences();
  const layout = buildCanvasLayout(
    room,
    useWindowDimensions().width - CANVAS_HORIZONTAL_INSET,
    MAX_HEIGHT
  );
  const { width, height, origin, pointsPerCm } = layout;
  const pots = listCurrentPots(state.pots);
  const items = fitItemsToRoom(
    listLayoutItems(room, pots, state.lamps),
    state.grow.room,
    room
  );

  return (
    <Card style={styles.card}>
      <View aria-hidden style={{ width, height }}>
        <RoomOutline
          room={room}
          layout={layout}
          gridStepCm={getGridStepCm(room, unitSystem)}
          overlaps={[]}
          zoom={1}
        />
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <G
            transform={`translate(${origin.x} ${origin.y}) scale(${pointsPerCm})`}
          >
            {items.map(({ id, xCm, yCm }) => {
              const pot = pots.find(candidate => candidate.id === id);
              return (
                pot && (
                  <G
                    key={id}
                    transform={`translate(${xCm} ${yCm}) scale(${pot.sizeCm / 100}) translate(-50 -50)`}
                  >
                    <PotTopView shape={pot.shape} stage={stage} />
                  </G>
                )
              );
            })}
          </G>
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
});
