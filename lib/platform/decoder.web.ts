import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// expo-camera would fetch its decoder from a CDN, and scan nothing without it.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
