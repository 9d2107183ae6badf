import { getDocumentAsync } from 'expo-document-picker';
import { expoDocumentPicker } from '@/services/adapters/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('returns the URI and name of the picked file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      { uri: 'file:///cache/1.pdf', name: 'chart.pdf', lastModified: 0 },
    ],
  });
  expect(await expoDocumentPicker.pickDocument(['application/pdf'])).toEqual({
    uri: 'file:///cache/1.pdf',
    name: 'chart.pdf',
  });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['application/pdf'],
  });
});

it('returns null on cancel', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });
  expect(await expoDocumentPicker.pickDocument(['application/pdf'])).toBeNull();
});
