import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { usePalette } from '@/hooks/theme/usePalette';
import { RADIUS } from '@/theme/metrics';

/** Black on white in both themes, since not every camera reads the reverse. */
export function QrCode({ value, size, label }: { value: string; size: number; label: string }) {
  const { qrInk, qrPaper } = usePalette();
  const paper = {
    alignSelf: 'center',
    padding: size / 12,
    borderRadius: RADIUS.control,
    backgroundColor: qrPaper,
  } as const;
  return (
    <View accessible role="img" aria-label={label} style={paper}>
      <QRCode value={value} size={size} ecl="L" color={qrInk} backgroundColor={qrPaper} />
    </View>
  );
}
