import { CameraView, useCameraPermissions } from 'expo-camera';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraAccess, Photo } from './types';

interface PendingPhoto {
  resolve: (photo: Photo | null) => void;
  fail: () => void;
}

export function useCamera(): CameraAccess {
  const [, requestPermission] = useCameraPermissions({ get: false });
  const camera = useRef<CameraView>(null);
  const [pending, setPending] = useState<PendingPhoto>();
  const [ready, setReady] = useState(false);

  async function takePhoto() {
    const { granted } = await requestPermission();
    if (!granted) throw new Error(t('camera.denied'));
    setReady(false);
    return new Promise<Photo | null>((resolve, reject) =>
      setPending({ resolve, fail: () => reject(new Error(t('camera.failed'))) }),
    ).finally(() => setPending(undefined));
  }

  return {
    takePhoto,
    openCamera: pending && {
      picture: (
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setReady(true)}
          onMountError={pending.fail}
        />
      ),
      ready,
      shoot: () => {
        setReady(false);
        camera.current?.takePictureAsync().then(pending.resolve, pending.fail);
      },
      close: () => pending.resolve(null),
    },
  };
}
