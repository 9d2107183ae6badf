import type { NumberRule } from './numberInput';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_CHAT_MESSAGE_LENGTH = 4000;
export const MAX_POTS_PER_ROOM = 200;
export const MAX_LAMPS_PER_ROOM = 50;
export const MAX_PHOTOS_PER_ENTRY = 20;

/** The rules that more than one form shares. */
export const NUMBER_RULES = {
  ph: { quantity: 'ph', min: 0, max: 14 },
  ec: { quantity: 'ec', min: 0, max: 10 },
  rh: { quantity: 'percent', min: 0, max: 100 },
  temperature: { quantity: 'temperature', min: -10, max: 50 },
  waterVolume: { quantity: 'volume', min: 0, max: 100 },
  roomSide: { quantity: 'length', min: 20, max: 5000 },
  roomHeight: { quantity: 'length', min: 30, max: 1000 },
  potCount: {
    quantity: 'count',
    min: 1,
    max: MAX_POTS_PER_ROOM,
    isInteger: true,
  },
  // The largest watering, 30 % of the pot, stays within `waterVolume`.
  potVolume: { quantity: 'volume', min: 0.1, max: 300 },
  lampPower: { quantity: 'power', min: 1, max: 5000 },
  lampPpf: { quantity: 'ppf', min: 1, max: 15_000 },
  lampFootprint: { quantity: 'length', min: 10, max: 1000 },
  feedStrength: { quantity: 'percent', min: 10, max: 200, isInteger: true },
  wateringInterval: { quantity: 'count', min: 1, max: 14, isInteger: true },
  energyPrice: { quantity: 'energyPrice', min: 0, max: 1000 },
  money: { quantity: 'money', min: 0, max: 1_000_000 },
} satisfies Record<string, NumberRule>;
