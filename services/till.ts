import { z } from 'zod';
import { deviceClock } from '@/lib/platform/clock';
import { appVersion } from '@/lib/platform/device';
import { newClientId } from '@/lib/platform/random';
import type { Membership } from '@/lib/shop/membership';
import type { DeviceStorage } from '@/lib/storage';
import { Till } from '@/lib/till/till';
import type { ApiService } from './factories/api';

type Calls = Pick<ApiService, 'callFunction' | 'callSql'>;

export const openTill = ({ member, shop }: Membership, api: Calls, storage: DeviceStorage) =>
  Till.open({
    memberId: member.id,
    shop,
    storage,
    clock: deviceClock,
    newId: newClientId,
    send(request, via) {
      const body = { ...request, app_version: appVersion };
      return via === 'sql' ? api.callSql('scan', z.unknown(), body) : api.callFunction('scan', body);
    },
  });
