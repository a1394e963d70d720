import { useState } from 'react';
import type { PictureKind } from '@rules/pictures';
import { ShopLogo } from '@/components/card/ShopLogo';
import { Button, Group, Notice, Row, Section } from '@/components/ui';
import type { DesignEditor } from '@/hooks/data/useDesignFields';
import { logError } from '@/lib/error-log';
import { explain } from '@/lib/fault';
import { pickPicture } from '@/lib/platform/pictures';
import { CropSheet } from './CropSheet';
import { OneStamp } from './OneStamp';
import { SymbolPicker } from './SymbolPicker';

const THUMBNAIL = 42;

function UploadTrouble({ kind, saver, state }: DesignEditor & { kind: PictureKind }) {
  const { failure, refusal } = state.pictures[kind];
  return (
    <>
      <Notice kind="error" text={refusal} />
      <Notice reveal kind="warning" title={`The new ${kind} has not been sent`} text={failure}>
        <Button small kind="secondary" label={`Discard new ${kind}`} onPress={() => saver.discard(kind)} />
      </Notice>
    </>
  );
}

export function Pictures(editor: DesignEditor) {
  const {
    saver,
    state: { preview },
  } = editor;
  const [pickingSymbol, setPickingSymbol] = useState(false);
  const [picked, setPicked] = useState<{ kind: PictureKind; uri?: string; error?: string }>();

  // No lock: some browsers never say that their picker was closed.
  async function pick(kind: PictureKind) {
    try {
      setPicked({ kind, uri: await pickPicture() });
    } catch (error) {
      logError(error, 'design');
      setPicked({ kind, error: explain(error) });
    }
  }

  return (
    <Section title="Logo and stamp">
      <Group>
        <Row
          lead={<ShopLogo design={preview} picture={preview.logo_url} size={THUMBNAIL} />}
          label={preview.logo_url ? 'Change logo' : 'Add a logo'}
          onPress={() => pick('logo')}
        />
        {preview.logo_url && (
          <Row
            icon="trash-outline"
            label="Remove logo"
            trail={false}
            onPress={() => saver.edit({ logo_url: null })}
          />
        )}
      </Group>
      <UploadTrouble kind="logo" {...editor} />
      <Group>
        <Row
          lead={<OneStamp design={preview} size={THUMBNAIL} />}
          label="Choose a stamp symbol"
          onPress={() => setPickingSymbol(true)}
        />
        <Row icon="image-outline" label="Use your own stamp image" onPress={() => pick('stamp')} />
      </Group>
      <UploadTrouble kind="stamp" {...editor} />
      <Notice kind="error" text={picked?.error} />
      {picked?.uri && (
        <CropSheet
          kind={picked.kind}
          uri={picked.uri}
          design={preview}
          onCut={(png) => saver.choosePicture(picked.kind, png)}
          onClose={() => setPicked(undefined)}
        />
      )}
      {pickingSymbol && (
        <SymbolPicker
          design={preview}
          onPick={(stamp_icon) => saver.edit({ stamp_icon, stamp_image_url: null })}
          onClose={() => setPickingSymbol(false)}
        />
      )}
    </Section>
  );
}
