/** The limits in Google Wallet's reference and guides. Each one that is broken is remembered. */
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
  const rows = resource.classTemplateInfo?.cardTemplateOverride?.cardRowTemplateInfos ?? [];
  const named = [...JSON.stringify(rows).matchAll(/class\.textModulesData\['(.+?)'\]/g)];
  return {
    'At most 10 messages': (resource.messages ?? []).length <= 10,
    'At most 3 rows on the front': rows.length <= 3,
    'A row names a text module that exists': named.every(([, name]) =>
      resource.textModulesData?.some(({ id }) => id === name),
    ),
  };
}

/** Google takes what breaks these, and a small screen cuts it off. */
function recommendations(resource: Resource) {
  const points = [resource.loyaltyPoints, resource.secondaryLoyaltyPoints];
  return {
    'A points label has at most 9 characters': points.every((kind) => (kind?.label ?? '').length <= 9),
    'A balance has at most 7 characters': points.every((kind) => (kind?.balance?.string ?? '').length <= 7),
  };
}

const brokenOf = (rules: Record<string, boolean>) => Object.keys(rules).filter((rule) => !rules[rule]);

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
      broken.push(...brokenOf(recommendations(resource)));
      for (const rule of brokenOf(contentRules(resource))) refuse(400, rule);
    },
  };
}
