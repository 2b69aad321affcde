// Expo's bundler settings, with two changes.
const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

// zustand's ES modules use import.meta, which a classic script can't parse. Phones already get its CommonJS build.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(/^zustand($|\/)/.test(name) ? { ...context, isESMImport: false } : context, name, platform);

// Metro would use one core of two, and the first start waits for this build.
config.maxWorkers = Math.min(availableParallelism(), 8);

module.exports = config;
