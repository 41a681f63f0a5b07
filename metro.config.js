const {availableParallelism} = require('node:os');
const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const matchDirectory = name =>
  new RegExp(`^${path.join(__dirname, name, path.sep).replace(/\W/g, '\\$&')}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so cached modules depend on it.
  cacheVersion: process.env.LANYARD_SERVER_URL ?? 'development',
  // The default leaves one core idle, which halves a 2-core machine.
  maxWorkers: availableParallelism(),
  // Build output holds tens of thousands of files that Metro would crawl and watch.
  resolver: {blockList: ['server/target', 'build'].map(matchDirectory)},
});
