// Builds the package for `npm pack` and for an install from git, which runs no script but this one.
const { root } = require('./lib/run');

// npm also runs it after installing the checkout's own dependencies, where nothing need be built.
const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isForAnotherProject = process.env.npm_config_local_prefix !== root;

if (isPacking || isForAnotherProject) require('./build');
