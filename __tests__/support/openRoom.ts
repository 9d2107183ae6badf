import type { SampleGrow } from '@/dev/samples/sampleGrow';
import { openGrow, renderApp } from './renderApp';
import { createTestRoom } from './testRoom';

/** Starts the app on the Room section of a grow from `createTestRoom`. */
export async function openRoom(fields?: Partial<SampleGrow>) {
  const room = await createTestRoom(fields);
  await renderApp(room.device);
  await openGrow('Tent', fields?.setting === 'outdoor' ? 'Plot' : 'Room');
  return room;
}
