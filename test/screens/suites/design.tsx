import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { screen } from '@testing-library/react-native';
import { newShop } from '../../helpers/backend';
import { makePng } from '../../helpers/pictures';
import { openApp, see, soon, switchApp, tap, type } from '../app';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///a6.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

test('the counter display is printed and shared as an A6 PDF, and a closed print dialog is no error', async () => {
  await openApp('/counter-display', await newShop());
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await tap('Print on A6');
  await screen.findByRole('button', { name: 'Print on A6', busy: false });
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('Corner Café'),
    width: 298,
    height: 420,
  });
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///a6.pdf' });
  expect(screen.queryAllByText(/went wrong/)).toHaveLength(0);

  await tap('Share as PDF');
  await soon(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///a6.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
});

test('a photo is cropped square, brought to 660 pixels and uploaded, unless it is over 2 MB', async () => {
  const owner = await newShop();
  const saveAsync = jest.fn(async () => ({ uri: 'file:///logo.png' }));
  const editing = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width: 4000, height: 3000, saveAsync }),
  };
  const fileHolds = (bytes) =>
    File.mockImplementation(() => ({ arrayBuffer: async () => new Uint8Array(bytes).buffer }));
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });
  ImageManipulator.manipulate.mockReturnValue(editing);
  await openApp('/design', owner);

  fileHolds(2 ** 21 + 1);
  await tap(/Add a logo/);
  await see('The picture is over 2 MB');

  fileHolds(makePng(660));
  await tap(/Add a logo/);
  await soon(async () => expect((await owner.call('shop_design')).logo_url).toContain('/logo-'));
  expect(editing.crop).toHaveBeenCalledWith({ originX: 500, originY: 0, width: 3000, height: 3000 });
  expect(editing.resize).toHaveBeenCalledWith({ width: 660, height: 660 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'png' });
});

test('Design saves on going to the background, where no timer runs', async () => {
  const owner = await newShop();
  await openApp('/design', owner);
  await see('Saved');
  const { setTimeout } = globalThis;
  globalThis.setTimeout = (run, ms) => (ms === 1000 ? 0 : setTimeout(run, ms));
  await type('Reward', 'A free bun');
  switchApp('background');
  await soon(async () => expect((await owner.call('shop_design')).reward_text).toBe('A free bun'));
  globalThis.setTimeout = setTimeout;
  switchApp('active');
});
