/** Works out the SQL that turns the functions of one set of files into those of another. */

// Our functions start a line and are quoted with $$. test/server/schemas.test.ts fails if one is missed.
const STATEMENT = new RegExp(
  [
    /^create (?:or replace )?function (?<made>[\w.]+)(?<signature>\([^]*?)(?<rest>\s+language [^]*?\$\$[^]*?\$\$;)/,
    /^drop function (?:if exists )?(?<dropped>[\w.]+)/,
    /^(?<verb>grant|revoke) execute on function (?<names>[^;]+?)\s+(?:to|from) (?<roles>[^;]+);/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gm',
);

interface SqlFunction {
  signature: string;
  definition: string;
  roles: string[];
}

function functionsAfter(sql: string) {
  const functions = new Map<string, SqlFunction>();
  for (const { groups } of sql.matchAll(STATEMENT)) {
    const { made, signature = '', rest, dropped, verb, names = '', roles = '' } = groups ?? {};
    if (dropped) functions.delete(dropped);
    if (made) {
      functions.set(made, {
        signature: signature.replace(/\s/g, ''),
        definition: made + signature + rest,
        roles: functions.get(made)?.roles ?? [],
      });
    }
    const named = roles.split(', ');
    for (const granted of names.split(/,\s*/).flatMap((name) => functions.get(name) ?? [])) {
      granted.roles = granted.roles
        .filter((role) => !named.includes(role))
        .concat(verb === 'grant' ? named : []);
    }
  }
  return functions;
}

export function functionChanges(migrated: string, wanted: string) {
  const [before, after] = [functionsAfter(migrated), functionsAfter(wanted)];
  // Postgres replaces a function only while its arguments and result stay the same.
  const dropped = [...before.keys()].filter(
    (name) => before.get(name)?.signature !== after.get(name)?.signature,
  );

  const written = [...after].map(([name, { definition, roles }]) => {
    const old = dropped.includes(name) ? undefined : before.get(name);
    const added = roles.filter((role) => !old?.roles.includes(role)).join(', ');
    const removed = old?.roles.filter((role) => !roles.includes(role)).join(', ');
    return [
      definition !== old?.definition && `create or replace function ${definition}`,
      removed && `revoke execute on function ${name} from ${removed};`,
      added && `grant execute on function ${name} to ${added};`,
    ];
  });

  return [dropped.map((name) => `drop function ${name};`), ...written]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean);
}
