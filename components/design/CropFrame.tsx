import type { Ref } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePalette } from '@/hooks/theme/usePalette';
import type { CropSquare, PickedPicture } from '@/lib/design/crop';
import { RADIUS } from '@/theme/metrics';

interface Props {
  /** The square alone, without its ground or its round edge. */
  ref: Ref<View>;
  picture: PickedPicture;
  square: CropSquare;
  size: number;
  ground: string;
  onAdjust(by: { x?: number; y?: number; zoom?: number }): void;
}

/** The part of a picture that the card will show, on the colour that it will have there. */
export function CropFrame({ ref, picture, square, size, ground, onAdjust }: Props) {
  const borderColor = usePalette().inputBorder;
  const scale = size / square.side;
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onAdjust({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onAdjust({ zoom: scaleChange }));
  const borderRadius = picture.kind === 'stamp' ? RADIUS.round : RADIUS.control;

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
      <View
        accessible
        role="img"
        aria-label={`Your ${picture.kind}, as cropped`}
        style={{ backgroundColor: ground, borderRadius, borderWidth: 1, borderColor, overflow: 'hidden' }}
      >
        <View
          ref={ref}
          collapsable={false}
          style={{ width: size, height: size, overflow: 'hidden', pointerEvents: 'none' }}
        >
          <Image
            source={{ uri: picture.uri }}
            resizeMethod="scale"
            fadeDuration={0}
            style={{
              position: 'absolute',
              left: size / 2 - square.x * scale,
              top: size / 2 - square.y * scale,
              width: picture.width * scale,
              height: picture.height * scale,
            }}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
