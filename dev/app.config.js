const { expo } = require('../app.json');

// Expo Go and the browser apply no native configuration, so the plugins and icons stay out.
const { plugins, android, ios, icon, ...sharedConfig } = expo;

module.exports = { ...sharedConfig, platforms: [...expo.platforms, 'web'] };
