import { findGrowState } from '@/database/grows/growState.repository';
import { createSampleGrow, type SampleGrow } from '@/dev/samples/sampleGrow';
import { DEFAULT_LAMP } from '@/domain/room/lampForm';
import { TODAY } from './builders';
import { createSubscribedDevice } from './testDevice';

/** By default a vegetative grow in a 100 cm room, with pots at (25, 50) and (75, 50) and a centred lamp. */
export async function createTestRoom(fields: Partial<SampleGrow> = {}) {
  const device = await createSubscribedDevice();
  const { scope } = device;
  const growId = createSampleGrow(scope, {
    name: 'Tent',
    dayNumber: 27,
    room: { widthCm: 100, depthCm: 100, heightCm: 200 },
    potCount: 2,
    lamp: { ...DEFAULT_LAMP, footprintWCm: 100, footprintDCm: 100 },
    ...fields,
  });
  const readState = () => findGrowState(scope.database, growId, TODAY)!;
  const readPot = () => readState().pots[0]!;
  return { device, scope, growId, readState, readPot };
}
