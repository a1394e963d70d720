import { z } from 'zod';
import { callSql } from './api';

export const staff = {
  list: () =>
    callSql(
      'list_staff',
      z.array(z.object({ id: z.string(), device_name: z.string(), created_at: z.string() })),
    ),
  invite: () => callSql('create_invite', z.object({ code: z.string(), expires_at: z.string() })),
  revoke: (member_id: string) => callSql('revoke_member', z.unknown(), { member_id }),
};
