import { createPermissionHook } from 'expo';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

export const camera = { status: 'granted', missingLenses: [] };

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

export function CameraView(props) {
  const fail = useEffectEvent(() => props.onMountError({ message: 'Camera could not be started' }));
  useEffect(() => void (camera.missingLenses.includes(props.facing) && fail()), [props.facing]);
  return <View testID="camera" {...props} />;
}
