import { deviceClock } from '@/lib/platform/clock';
import { newClientId } from '@/lib/platform/random';
import type { Membership } from '@/lib/shop/membership';
import type { DeviceStorage } from '@/lib/storage';
import { Till } from '@/lib/till/till';
import type { callFunction, callSql } from './api';

interface Calls {
  callFunction: typeof callFunction;
  callSql: typeof callSql;
}

export const openTill = ({ member, shop }: Membership, api: Calls, storage: DeviceStorage) =>
  Till.open({
    memberId: member.id,
    shop,
    storage,
    clock: deviceClock,
    newId: newClientId,
    send: (request) => api.callFunction('scan', request),
  });
