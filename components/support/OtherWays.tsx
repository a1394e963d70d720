import { View } from 'react-native';
import { Button, type ButtonProps, layout, Notice, Text } from '@/components/ui';
import { type HandOvers, support } from '@/hooks/support/useHandOver';
import { displayAddress } from '@/lib/support/channels';

/** Says beforehand when the link will not carry the whole message. */
export function LinkButton({
  link,
  ...look
}: { link: NonNullable<HandOvers['chat']> } & Pick<ButtonProps, 'kind' | 'icon'>) {
  const warning = {
    link: undefined,
    link_without_details: `Your message is long, so the device details are left out for ${link.app}.`,
    clipboard_too_long: `Your message is too long for a link. We will copy it, for you to paste in ${link.app}.`,
    clipboard_no_prefill: `${link.app} cannot fill in a message. We will copy yours, for you to paste there.`,
  }[link.way];
  return (
    <>
      <Notice kind="info" text={warning} />
      <Button label={`Open ${link.app}`} onPress={link.open} {...look} />
    </>
  );
}

export function OtherWays({ handOver }: { handOver: HandOvers }) {
  const { chat, email } = support;
  return (
    <>
      {handOver.email && <LinkButton link={handOver.email} kind="secondary" icon="mail-outline" />}
      <View style={layout.row}>
        <Button
          kind="secondary"
          icon="share-outline"
          label="Share"
          style={layout.fill}
          onPress={handOver.share}
        />
        <Button
          kind="secondary"
          icon="copy-outline"
          label="Copy"
          style={layout.fill}
          onPress={handOver.copy}
        />
      </View>
      {chat && <Text selectable center>{`${chat.channel.name}: ${displayAddress(chat)}`}</Text>}
      {email && <Text selectable center>{`E-mail: ${email}`}</Text>}
    </>
  );
}
