import { View } from 'react-native';
import { Field, type FieldProps, layout, Touch } from '@/components/ui';
import { usePalette } from '@/hooks/theme/usePalette';
import { RADIUS, TOUCH } from '@/theme/metrics';

const round = (size: number) => ({ width: size, height: size, borderRadius: RADIUS.round });

export function ColourDot({ colour }: { colour: string }) {
  const borderColor = usePalette().inputBorder;
  return <View style={[round(36), { backgroundColor: colour, borderWidth: 1, borderColor }]} />;
}

export function ColourField({
  swatches,
  chosen,
  ...field
}: FieldProps & { swatches: Record<string, string>; chosen: string }) {
  const { accentText } = usePalette();
  return (
    <View style={layout.tight}>
      <Field autoCapitalize="characters" autoCorrect={false} {...field} />
      <View role="radiogroup" aria-label={`${field.label} swatches`} style={layout.wrap}>
        {Object.entries(swatches).map(([name, colour]) => (
          <Touch
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={colour === chosen}
            onPress={() => field.onChangeText?.(colour)}
            style={[
              layout.center,
              round(TOUCH),
              colour === chosen && { borderWidth: 3, borderColor: accentText },
            ]}
          >
            <ColourDot colour={colour} />
          </Touch>
        ))}
      </View>
    </View>
  );
}
