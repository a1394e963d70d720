import { readdirSync } from 'node:fs';

// One file, since each would load React Native anew.
for (const file of readdirSync('test/screens/suites')) jest.requireActual(`./suites/${file}`);
