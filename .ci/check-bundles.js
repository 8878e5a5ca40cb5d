// Fails if a production bundle was built from any development, test or browser code.
import { readFileSync } from 'node:fs';

const TOOLING = /^[./]*(dev|test|bench)\/|node_modules\/react-native-web\//;

for (const map of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(map, 'utf8'));
  const strays = sources.filter((source) => TOOLING.test(source));
  console.log(`${map}: ${sources.length} sources, ${strays.length} from tooling`, ...strays);
  if (strays.length > 0) process.exitCode = 1;
}
