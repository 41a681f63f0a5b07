// Node needs only the module transform, so it runs the source's own async functions.
module.exports = {
  configFile: false,
  presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
};
