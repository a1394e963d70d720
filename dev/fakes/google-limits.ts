/** The limits in Google Wallet's reference and guides. What Google only recommends is a limit here too. */
import type { walletobjects_v1 as Google } from '@googleapis/walletobjects';
import type { MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';

export type Resource = Google.Schema$LoyaltyClass & Google.Schema$LoyaltyObject & { id: string };

const DAY_MS = 24 * 3600_000;

/** Answers whether one more fits, and counts it if so. */
function atMost(count: number, withinMs: number) {
  const times = new Map<string, number[]>();
  return (key = '') => {
    const recent = (times.get(key) ?? []).filter((at) => at > Date.now() - withinMs);
    if (recent.length < count) times.set(key, [...recent, Date.now()]);
    return recent.length < count;
  };
}

function contentRules(resource: Resource) {
  const points = [resource.loyaltyPoints, resource.secondaryLoyaltyPoints];
  const rows = resource.classTemplateInfo?.cardTemplateOverride?.cardRowTemplateInfos ?? [];
  const named = [...JSON.stringify(rows).matchAll(/class\.textModulesData\['(.+?)'\]/g)];
  return {
    'At most 10 messages': (resource.messages ?? []).length <= 10,
    'A points label has at most 9 characters': points.every((kind) => (kind?.label ?? '').length <= 9),
    'A balance has at most 7 characters': points.every((kind) => (kind?.balance?.string ?? '').length <= 7),
    'At most 3 rows on the front': rows.length <= 3,
    'A row names a text module that exists': named.every(([, name]) =>
      resource.textModulesData?.some(({ id }) => id === name),
    ),
  };
}

export function googleLimits() {
  const broken: string[] = [];
  const [callFits, notificationFits] = [atMost(20, 1000), atMost(3, DAY_MS)];

  function refuse(code: 400 | 429, message: string): never {
    broken.push(message);
    throw new HTTPException(code, { res: Response.json({ error: { code, message } }) });
  }

  const checkRate: MiddlewareHandler = (_, next) =>
    callFits() ? next() : refuse(429, 'Quota exceeded: at most 20 requests a second');

  return {
    broken,
    checkRate,
    countNotification(id: string) {
      if (!notificationFits(id)) refuse(429, 'QuotaExceededException: at most 3 notifications in 24 hours');
    },
    checkContent(resource: Resource) {
      for (const [rule, holds] of Object.entries(contentRules(resource))) if (!holds) refuse(400, rule);
    },
  };
}
