import { z } from 'zod';
import { callSql } from './api';

const invite = z.object({ code: z.string(), expires_at: z.string() });
export type InviteCode = z.infer<typeof invite>;

const device = z.object({
  id: z.string(),
  device_name: z.string(),
  created_at: z.string(),
  last_contact_at: z.string().nullable(),
  app_version: z.string().nullable(),
});
export type StaffDevice = z.infer<typeof device>;

export const staff = {
  async list() {
    const [devices, invites] = await Promise.all([
      callSql('list_staff', z.array(device)),
      callSql('list_invites', z.array(invite)),
    ]);
    return { devices, invites };
  },
  invite: () => callSql('create_invite', invite),
  cancelInvite: (code: string) => callSql('cancel_invite', z.unknown(), { code }),
  revoke: (member_id: string) => callSql('revoke_member', z.unknown(), { member_id }),
};
