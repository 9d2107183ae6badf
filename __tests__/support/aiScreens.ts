import { fillField, openGrow, pressControl } from './renderApp';

export async function openChat() {
  await openGrow('Tent');
  await pressControl('Chat about this grow');
}

export async function sendChatMessage(text: string) {
  await fillField('Message', text);
  await pressControl('Send');
}
