import { pressControl } from './renderApp';

export async function openTool(name: string) {
  await pressControl('Tools', 'tab');
  await pressControl(name);
}
