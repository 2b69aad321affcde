// Expo's bundler settings, with one change.
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// zustand's ES modules use import.meta, which a classic script can't parse. Phones already get its CommonJS build.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(/^zustand($|\/)/.test(name) ? { ...context, isESMImport: false } : context, name, platform);

module.exports = config;
