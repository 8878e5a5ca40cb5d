const { expo } = require('@foiquanto/mobile/app.json');

// Expo reads picture paths from the project's own folder, and this one has none of its own.
module.exports = JSON.parse(
  JSON.stringify(expo).replaceAll('./assets/', '../../apps/mobile/assets/'),
);
