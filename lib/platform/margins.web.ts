import { ImageManipulator } from 'expo-image-manipulator';
import type { CropArea } from '../design/crop';

export const withMargins = async ({ uri, area }: { uri: string; area: CropArea }) =>
  ImageManipulator.manipulate(uri).extent(area);
