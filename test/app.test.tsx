import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Jest loads React Native and the whole app anew for each test file, which takes seconds, so all
// screen tests share this one. To run some: npm run test:app -- -t screens/chat
for (const folder of ['acceptance', 'screens']) {
  for (const file of readdirSync(join(__dirname, folder))) {
    describe(`${folder}/${file}`, () => {
      jest.requireActual(`./${folder}/${file}`);
    });
  }
}
