import { createPermissionHook } from 'expo';
import { View } from 'react-native';

export const camera = { status: 'granted' };

const getMethod = async () => ({
  status: camera.status,
  granted: camera.status === 'granted',
  canAskAgain: camera.status !== 'denied',
});

export const useCameraPermissions = createPermissionHook({
  getMethod,
  requestMethod() {
    camera.status = 'granted';
    return getMethod();
  },
});

export const CameraView = (props) => <View testID="camera" {...props} />;
