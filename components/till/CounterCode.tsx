import { useWindowDimensions, View } from 'react-native';
import { Page } from '@/components/layout/Page';
import { Card, layout, QrCode, Text } from '@/components/ui';
import { useShop } from '@/hooks/till/useTill';
import { INVITATION } from '@/lib/design/counter-display';
import { readableInk } from '@/lib/design/ink';
import { enrolUrl } from '@/lib/shop/links';

/** The counter display's code, to hold out to a customer. It needs only what the till has stored. */
export function CounterCode() {
  const { name, enrol_token, color_bg, color_fg } = useShop();
  const { width, height } = useWindowDimensions();
  const ink = { color: readableInk({ color_bg, color_fg }) };

  return (
    <Page title="Counter code">
      <Card style={[layout.form, { backgroundColor: color_bg, paddingVertical: 24 }]}>
        <Text variant="bar" center style={ink}>
          {name}
        </Text>
        <QrCode
          value={enrolUrl(enrol_token)}
          size={Math.min(width, height, 440) * 0.58}
          label="Counter QR code"
        />
        <View>
          <Text variant="heading" center style={ink}>
            {INVITATION.title}
          </Text>
          <Text center style={ink}>
            {INVITATION.text}
          </Text>
        </View>
      </Card>
      <Text tone="secondary" center>
        Show this to a customer who has no card yet. Their phone needs a connection; this one does not.
      </Text>
    </Page>
  );
}
