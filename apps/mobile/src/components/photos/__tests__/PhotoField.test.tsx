// Adding photos, with the camera, the library and the scaler stood in for.
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppProviders } from '@/components/shell/AppProviders';
import { PhotoField } from '../PhotoField';

const mockKeepPhoto = jest.fn();
jest.mock('@/services/photos.service', () => ({
  keepPhoto: uri => mockKeepPhoto(uri),
  photoUri: () => new Promise(() => {}),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

// A picture's address is its size, such as "4000x3000", and so is the saved one's.
jest.mock('expo-image-manipulator', () => {
  const picture = (width, height) => ({
    width,
    height,
    release: () => {},
    renderAsync: async () => picture(width, height),
    resize: to => {
      const scale = to.width ? to.width / width : to.height / height;
      return picture(width * scale, height * scale);
    },
    saveAsync: async ({ format }) => ({ uri: `${width}x${height}.${format}` }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: uri => picture(...uri.split('x').map(Number)) },
  };
});

function addFromLibrary(value, uris) {
  const onChange = jest.fn();
  launchImageLibraryAsync.mockResolvedValue({ assets: uris.map(uri => ({ uri })) });
  render(<PhotoField value={value} onChange={onChange} />, { wrapper: AppProviders });
  fireEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  return onChange;
}

beforeEach(() => mockKeepPhoto.mockImplementation(async uri => uri));

test('a denied camera falls back to the library, and photos are scaled down but never up', async () => {
  const onChange = addFromLibrary([], ['4000x3000', '3000x4000', '640x480']);
  await waitFor(() =>
    expect(onChange).toHaveBeenCalledWith(['2000x1500.jpeg', '1500x2000.jpeg', '640x480.jpeg'])
  );
});

test('photos past the fifth are left out, and the field says so', async () => {
  const onChange = addFromLibrary(['a', 'b', 'c', 'd'], ['10x10', '20x20']);
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(['a', 'b', 'c', 'd', '10x10.jpeg']));
  expect(screen.getByText('There was room for only 1 of those photos.')).toBeOnTheScreen();
});

test('a photo that cannot be stored is reported, and the others are kept', async () => {
  mockKeepPhoto.mockRejectedValueOnce(new Error('The disk is full'));
  const onChange = addFromLibrary([], ['10x10', '20x20']);
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(['20x20.jpeg']));
  expect(screen.getByText(/could not be saved on this device/)).toBeOnTheScreen();
});
