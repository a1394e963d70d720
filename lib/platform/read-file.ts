import { File } from 'expo-file-system';

export const readFile = async (uri: string) => new File(uri).arrayBuffer();
