import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickAvatar } from './avatarPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

/** With the 23 characters of the data URI prefix, this is exactly 16 KB. */
const LONGEST_BASE64 = 'A'.repeat(16_361);
const OVERSIZED_BASE64 = 'A'.repeat(16_362);

function mockPickedImage({ width = 600, height = 600 } = {}) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ base64: 'AAAA' }),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', width: 0, height: 0 }],
  });
  jest
    .spyOn(ImageManipulator, 'manipulate')
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { context, image };
}

test('pickAvatar resolves to null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickAvatar()).toBeNull();
});

test('pickAvatar resolves to the data URI of a 128 px JPEG', async () => {
  const { context, image } = mockPickedImage();

  expect(await pickAvatar()).toBe('data:image/jpeg;base64,AAAA');
  expect(context.resize).toHaveBeenCalledWith({ width: 128, height: 128 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8, base64: true });
});

test.each([
  { width: 1001, height: 600, originX: 200, originY: 0 },
  { width: 600, height: 1000, originX: 0, originY: 200 },
])('pickAvatar crops the centre square of $width × $height', async (size) => {
  const { context } = mockPickedImage(size);

  await pickAvatar();

  expect(context.crop).toHaveBeenCalledWith({ ...size, width: 600, height: 600 });
});

test('pickAvatar lowers the quality until the data URI fits 16 KB', async () => {
  const { image } = mockPickedImage();
  image.saveAsync
    .mockResolvedValueOnce({ base64: OVERSIZED_BASE64 })
    .mockResolvedValueOnce({ base64: LONGEST_BASE64 });

  expect(await pickAvatar()).toHaveLength(16_384);
  expect(image.saveAsync).toHaveBeenLastCalledWith(expect.objectContaining({ compress: 0.6 }));
});

test('pickAvatar rejects when no quality fits 16 KB', async () => {
  const { image } = mockPickedImage();
  image.saveAsync.mockResolvedValue({ base64: OVERSIZED_BASE64 });

  await expect(pickAvatar()).rejects.toThrow('avatarUrl exceeds 16384 characters');
});

test('pickAvatar releases the native context when the file cannot be decoded', async () => {
  const { context } = mockPickedImage();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(pickAvatar()).rejects.toThrow('Could not load the image');
  expect(context.release).toHaveBeenCalledTimes(1);
});
