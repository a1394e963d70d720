import { Fault } from '../fault';

export const openSettings = () =>
  Promise.reject(
    new Fault('no_settings', 'In a browser, allow the camera from the icon beside the address bar.'),
  );
