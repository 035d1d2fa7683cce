// Bundles the app for iOS and Android into dist/phones.
const { expoExport } = require('./expo-export');

// Hermes ships no bytecode compiler for Linux on Arm; a store build compiles its own.
expoExport(['-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', 'dist/phones']);
