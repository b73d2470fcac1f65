/* global __dirname */
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts = [...releaseConfig.resolver.assetExts, 'wasm'];
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
