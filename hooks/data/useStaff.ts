import { useState } from 'react';
import { staff } from '@/services/staff';
import { useTask } from '../platform/useTask';
import { useScreenQuery, useWrite } from './queries';

export function useStaff() {
  const [invite, setInvite] = useState<Awaited<ReturnType<typeof staff.invite>>>();
  return {
    devices: useScreenQuery(['staff'], staff.list),
    invite,
    newInvite: useTask(() => staff.invite().then(setInvite)),
    revoke: useWrite(staff.revoke, 'staff'),
  };
}
