import { View } from 'react-native';
import { type Design, passFace } from '@rules/pass-face';
import { ShopLogo } from '@/components/card/ShopLogo';
import { StampMeter } from '@/components/card/StampMeter';
import { Card, layout, QrCode, Text } from '@/components/ui';

export const sampleStamps = (design: Design) => Math.ceil(design.stamp_goal * 0.3);

/** A card that is partly filled, laid out as the wallet lays it out. */
export function PassPreview({ design }: { design: Design }) {
  const card = { stamps: sampleStamps(design), rewards_open: 0 };
  const { stamps, reward, waiting } = passFace(design, card);
  const ink = { color: design.color_fg };
  const band = [layout.row, { paddingHorizontal: 14, paddingVertical: 8 }];

  const field = ({ label, value }: typeof stamps, textAlign: 'left' | 'right') => (
    <View style={textAlign === 'left' ? layout.fill : { alignSelf: 'flex-start' }}>
      <Text variant="section" style={[ink, { textAlign }]}>
        {label}
      </Text>
      <Text variant="row" style={[ink, { textAlign }]}>
        {value}
      </Text>
    </View>
  );

  return (
    <Card
      role="group"
      aria-label="Pass preview"
      style={{ backgroundColor: design.color_bg, padding: 0, paddingTop: 6, paddingBottom: 14, gap: 0 }}
    >
      <View style={band}>
        <ShopLogo design={design} picture={design.logo_url} size={40} />
        <Text variant="heading" numberOfLines={2} style={[layout.fill, ink]}>
          {design.name}
        </Text>
        {field(stamps, 'right')}
      </View>
      <StampMeter design={design} stamps={card.stamps} />
      <View style={band}>
        {field(reward, 'left')}
        {field(waiting, 'right')}
      </View>
      <QrCode value="Stampfinch preview" size={56} label="Each customer's own QR code goes here" />
    </Card>
  );
}
