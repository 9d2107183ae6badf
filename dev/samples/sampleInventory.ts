import { listInventoryItems } from '@/database/inventory/inventory.repository';
import {
  buildInventoryFormSchema,
  type InventoryFormInput,
} from '@/domain/inventory/inventoryForm';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { AccountScope } from '@/services/accountScope';
import {
  adjustStock,
  saveInventoryItem,
} from '@/services/inventory/inventory.service';

/**
 * Creates an item, or edits the one with `itemId`, through the editor's schema and service.
 * An amount that is a string is in `unit`.
 */
export function saveSampleItem(
  scope: AccountScope,
  fields: Partial<InventoryFormInput>,
  itemId: string | null = null
): void {
  const input: InventoryFormInput = {
    name: fields.product?.name ?? 'Item',
    unit: 'millilitres',
    quantity: 1000,
    lowThreshold: 100,
    product: null,
    ...fields,
  };
  saveInventoryItem(
    scope,
    itemId,
    buildInventoryFormSchema(input.unit, DEFAULT_SETTINGS).parse(input)
  );
}

const SAMPLE_ITEMS: Partial<InventoryFormInput>[] = [
  {
    product: { brand: 'Plagron', name: 'Terra Grow' },
    quantity: '1000',
    lowThreshold: '150',
  },
  {
    product: { brand: 'CANNA', name: 'Coco A' },
    unit: 'litres',
    quantity: '5',
    lowThreshold: '0.5',
  },
  {
    product: { brand: 'CANNA', name: 'Cannaboost' },
    quantity: '250',
    lowThreshold: '100',
  },
  { name: 'Coco coir', unit: 'kilograms', quantity: '5', lowThreshold: '1' },
  { name: 'Sticky traps', unit: 'count', quantity: '5', lowThreshold: '2' },
];

const USED_ML_BY_NAME: Record<string, number> = {
  'Terra Grow': 360,
  'Coco A': 3200,
  Cannaboost: 205,
};

export function loadSampleInventory(scope: AccountScope): void {
  for (const fields of SAMPLE_ITEMS) saveSampleItem(scope, fields);
  for (const { id, name } of listInventoryItems(scope.database))
    adjustStock(scope, id, -(USED_ML_BY_NAME[name] ?? 0));
}
