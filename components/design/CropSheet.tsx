import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Design } from '@rules/pass-face';
import type { PictureKind } from '@rules/pictures';
import { Button, IconButton, layout, Loading, Notice, Sheet } from '@/components/ui';
import { useTask } from '@/hooks/platform/useTask';
import { type CropSquare, firstSquare, wholeSquare, withinReach, zoomRange } from '@/lib/design/crop';
import { explain } from '@/lib/fault';
import { cutPicture, openPicture } from '@/lib/platform/pictures';
import { SIDE_SPACE } from '@/theme/metrics';
import { CropFrame } from './CropFrame';

const LARGEST_FRAME = 340;
const ZOOM_STEP = 1.2;

interface Props {
  kind: PictureKind;
  uri: string;
  design: Design;
  onCut(png: string): void;
  onClose(): void;
}

export function CropSheet({ kind, uri, design, onCut, onClose }: Props) {
  const { width, height } = useWindowDimensions();
  const size = Math.floor(Math.min(width - 2 * SIDE_SPACE.page, height * 0.45, LARGEST_FRAME));
  const shown = useRef<View>(null);
  const { data: picture, error } = useQuery({
    queryKey: ['picked picture', kind, uri],
    queryFn: () => openPicture(kind, uri),
    staleTime: Infinity,
    gcTime: 0,
  });
  const [moved, setMoved] = useState<CropSquare>();
  const crop = picture && { picture, square: moved ?? firstSquare(picture), ...zoomRange(picture) };

  function adjust(by: { x?: number; y?: number; zoom?: number }) {
    if (!crop) return;
    setMoved(({ x, y, side } = crop.square) =>
      withinReach(crop.picture, {
        x: x - ((by.x ?? 0) * side) / size,
        y: y - ((by.y ?? 0) * side) / size,
        side: side / (by.zoom ?? 1),
      }),
    );
  }

  const cut = useTask(async () => {
    if (!crop || !shown.current) return;
    onCut(await cutPicture(crop.picture, crop.square, shown.current));
    onClose();
  });
  const widest = !crop || crop.square.side >= crop.widest;
  const closest = !crop || crop.square.side <= crop.closest;

  return (
    <Sheet
      open
      title={`Crop your ${kind}`}
      subtitle="Drag to move it, and zoom to fit."
      onClose={() => cut.busy || onClose()}
      footer={<Button label={`Use as ${kind}`} disabled={!crop} busy={cut.busy} onPress={cut.run} />}
    >
      <Notice kind="error" text={error ? explain(error) : cut.error} />
      {!error && (
        <>
          <View style={[layout.center, { height: size + 2 }]}>
            {crop ? (
              <CropFrame
                ref={shown}
                {...crop}
                size={size}
                ground={kind === 'logo' ? design.color_bg : design.color_fg}
                onAdjust={adjust}
              />
            ) : (
              <Loading />
            )}
          </View>
          <View style={[layout.row, layout.center]}>
            <IconButton
              repeats
              icon="remove-circle-outline"
              label="Zoom out"
              disabled={widest}
              onPress={() => adjust({ zoom: 1 / ZOOM_STEP })}
            />
            <Button
              kind="quiet"
              label="Fit whole picture"
              disabled={!picture}
              onPress={() => setMoved(picture && wholeSquare(picture))}
              style={layout.shrink}
            />
            <IconButton
              repeats
              icon="add-circle-outline"
              label="Zoom in"
              disabled={closest}
              onPress={() => adjust({ zoom: ZOOM_STEP })}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
