import { useQuery } from '@tanstack/react-query';
import { type InviteCode, staff, type StaffDevice } from '@/services/staff';
import { useInView } from '../platform/useInView';
import { useWrite } from './queries';

export type { InviteCode, StaffDevice };

const staffKeys = { all: ['staff'] };
const effects = { changes: [staffKeys.all] };

export function useStaff() {
  return {
    list: useQuery({
      queryKey: staffKeys.all,
      queryFn: staff.list,
      enabled: useInView(),
      // While a code is out, the owner is likely to be watching for the join.
      refetchInterval: ({ state }) => (state.data?.invites.length ? 3000 : 30_000),
    }),
    invite: useWrite(staff.invite, effects),
    cancelInvite: useWrite(staff.cancelInvite, effects),
    revoke: useWrite(staff.revoke, effects),
  };
}
