import { useState } from 'react';
import { staff } from '@/services/staff';
import { useTask } from '../platform/useTask';
import { useScreenQuery, useWrite } from './queries';

const staffKeys = { all: ['staff'] };

export function useStaff() {
  const [invite, setInvite] = useState<Awaited<ReturnType<typeof staff.invite>>>();
  return {
    devices: useScreenQuery(staffKeys.all, staff.list),
    invite,
    newInvite: useTask(() => staff.invite().then(setInvite)),
    revoke: useWrite(staff.revoke, { changes: [staffKeys.all] }),
  };
}
