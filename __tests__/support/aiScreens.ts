import { screen } from '@testing-library/react-native';
import { fillField, openGrow, pressControl } from './renderApp';

export async function openChat() {
  await openGrow('Tent');
  await pressControl('Chat about this grow');
}

export async function sendChatMessage(text: string) {
  await fillField('Message', text);
  await pressControl('Send');
}

export async function openRecipeImport() {
  await pressControl('Tools', 'tab');
  await pressControl(/^Recipes/);
  await pressControl('Import');
}

export async function openDiagnosisForm() {
  await pressControl('Doctor', 'tab');
  await pressControl('Check a leaf');
}

export async function submitLeafPhoto() {
  await openDiagnosisForm();
  await pressControl('Add a leaf photo');
  await pressControl('Take a photo');
  await screen.findByRole('button', { name: 'Change photo' });
  await pressControl('United Kingdom', 'radio');
  await pressControl('Pot B', 'radio');
  await pressControl('Diagnose');
}
