import { ImageManipulator } from 'expo-image-manipulator';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { CropArea } from '../design/crop';

/** On a phone the image manipulator cannot reach past a picture's edges, so the square is taken from the screen. */
export const withMargins = async ({ shown }: { uri: string; area: CropArea; shown: View }) =>
  ImageManipulator.manipulate(await captureRef(shown, { format: 'png', result: 'data-uri' }));
