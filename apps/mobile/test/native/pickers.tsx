import { useEffect, useImperativeHandle, useState } from 'react';
import { Platform, View } from 'react-native';
import { providedFile, temporaryFile } from './files';
import { permission, phone } from './phone';

export const datePicker = {
  __esModule: true,
  default: (props) => <View testID="calendar" {...props} />,
  DateTimePickerAndroid: { open: (props) => (phone.calendar = props) },
};

const picked = (toAsset) => ({ canceled: !phone.choice, assets: phone.choice?.map(toAsset) ?? null });

/** Android is as in Expo Go, where the picker's own copy lies outside the folders that the project can see. */
function addressOf(content, copyToCacheDirectory) {
  if (Platform.OS === 'ios') return temporaryFile('DocumentPicker', content);
  return copyToCacheDirectory ? 'file:///expo-go/cache/DocumentPicker/copy' : providedFile(content);
}

export const documentPicker = {
  getDocumentAsync: async ({ copyToCacheDirectory = true }) =>
    picked(({ name, content, size = content.length }) => ({
      name,
      size,
      uri: addressOf(content, copyToCacheDirectory),
    })),
};

const photoSizes = new Map();

function photo(folder, { width, height, fileName }) {
  const uri = temporaryFile(folder, host.SAMPLES.heic);
  photoSizes.set(uri, { width, height });
  return { uri, width, height, fileName };
}

export const imagePicker = {
  async launchImageLibraryAsync() {
    if (!phone.allows.photos) throw new Error('Missing photo library permission');
    return picked((chosen) => photo('ImagePicker', chosen));
  },
};

/** Keeps count of the pixels only. What it saves is always the same small JPEG or PNG. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(uri) {
      let size = photoSizes.get(uri);
      async function saveAsync({ format }) {
        phone.savedImages.push({ ...size, format });
        return { ...size, uri: temporaryFile('ImageManipulator', host.SAMPLES[format === 'png' ? 'png' : 'jpg']) };
      }
      return {
        resize({ width, height }) {
          const scale = width ? width / size.width : height / size.height;
          size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
        },
        renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
        release: jest.fn(),
      };
    },
  },
};

export const camera = {
  useCameraPermissions: () => [null, () => permission('camera')],
  CameraView({ ref, onCameraReady }) {
    const [sayReady] = useState(() => onCameraReady);
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => photo('Camera', { width: 3024, height: 4032 }) }));
    useEffect(() => sayReady(), [sayReady]);
    return null;
  },
};
