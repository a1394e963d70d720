import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { screen } from '@testing-library/react-native';
import { storage } from '@/lib/platform/storage';
import { newShop } from '../../helpers/backend';
import { makePng } from '../../helpers/pictures';
import { closeApp, openApp, see, soon, switchApp, tap, type } from '../app';
import { disk } from '../native/file-system';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///a6.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../native/file-system'));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'data:screen') }));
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
    textZoom: 100,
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

test('a photo is cropped, or given margins from the screen, and uploaded unless it is over 2 MB', async () => {
  const owner = await newShop();
  let result = Buffer.alloc(2 ** 21 + 1);
  const saveAsync = async () => ({
    uri: 'file:///copy.png',
    width: 2000,
    height: 1500,
    base64: result.toString('base64'),
  });
  const editing = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width: 4000, height: 3000, saveAsync }),
  };
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.heic' }] });
  ImageManipulator.manipulate.mockReturnValue(editing);
  await openApp('/design', owner);

  await tap(/Add a logo/);
  await screen.findByLabelText('Your logo, as cropped');
  await tap('Use as logo');
  await see('The picture is over 2 MB');
  result = makePng(192);
  await tap('Use as logo');
  await soon(async () => expect((await owner.call('shop_design')).logo_url).toContain('/logo-'));
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('data:screen');
  expect(editing.resize).toHaveBeenLastCalledWith({ width: 660, height: 660 });

  await tap(/your own stamp image/);
  await screen.findByLabelText('Your stamp, as cropped');
  await tap('Use as stamp');
  await soon(async () => expect((await owner.call('shop_design')).stamp_image_url).toContain('/stamp-'));
  expect(editing.crop.mock.calls).toEqual([[{ originX: 250, originY: 0, width: 1500, height: 1500 }]]);
  expect(captureRef).toHaveBeenCalledTimes(2);

  expect(disk.size).toBeGreaterThan(0);
  await see('Saved');
  await closeApp();
  await soon(() => expect(disk.size).toBe(0));
});

test('a logo that release 1.0.0 left unsent goes out once the owner says so', async () => {
  const owner = await newShop();
  disk.set('file:///cache/logo.png', makePng(99));
  await storage.setItem(`user.v1.${owner.userId}.design`, '{"logo_url":"file:///cache/logo.png"}');
  await openApp('/design', owner);
  await see('Which logo do you want?');
  expect((await owner.call('shop_design')).logo_url).toBeNull();
  await tap(/Use this device's/);
  await soon(async () => expect((await owner.call('shop_design')).logo_url).toContain('/logo-'));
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
