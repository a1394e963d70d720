import { useState } from 'react';
import { ShopLogo } from '@/components/card/ShopLogo';
import { Group, Notice, Row, Section } from '@/components/ui';
import type { DesignEditor } from '@/hooks/data/useDesign';
import { SymbolPicker } from './SymbolPicker';

export function Pictures({
  editor: { preview, edit, choosePicture, pictureError },
}: {
  editor: DesignEditor;
}) {
  const [picking, setPicking] = useState(false);
  const thumbnail = (picture: string | null) => <ShopLogo design={preview} picture={picture} size={42} />;
  const { logo_url, stamp_image_url } = preview;

  return (
    <Section title="Logo and stamp">
      <Group>
        <Row
          lead={thumbnail(logo_url)}
          label={logo_url ? 'Change logo' : 'Add a logo'}
          detail="Cropped square"
          onPress={() => choosePicture('logo')}
        />
        {logo_url && (
          <Row
            icon="trash-outline"
            label="Remove logo"
            trail={false}
            onPress={() => edit({ logo_url: null })}
          />
        )}
      </Group>
      <Group>
        <Row
          lead={thumbnail(stamp_image_url)}
          label="Choose a stamp symbol"
          onPress={() => setPicking(true)}
        />
        <Row icon="image-outline" label="Use your own stamp image" onPress={() => choosePicture('stamp')} />
      </Group>
      <Notice kind="error" text={pictureError} />
      {picking && (
        <SymbolPicker
          design={preview}
          onPick={(stamp_icon) => edit({ stamp_icon, stamp_image_url: null })}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
