const {join, sep} = require('node:path');

const PHONE_PLATFORMS = ['android', 'ios'];
const SOURCE_DIRECTORY = join(__dirname, 'src', sep);

/**
 * Hides regular expressions from the preset, which rewrites named groups and the `u` flag.
 * Hermes supports both. A rewritten class that matches a lone surrogate also consumes the
 * character before it, and marked composes its patterns from the `source` of others.
 */
const preserveRegExps = ({types}) => ({
  visitor: {
    RegExpLiteral: path => {
      const {pattern, flags} = path.node;
      if (flags.includes('u') || /\(\?<\w/.test(pattern)) {
        path.replaceWith(
          types.newExpression(types.identifier('RegExp'), [
            types.stringLiteral(pattern),
            types.stringLiteral(flags),
          ]),
        );
      }
    },
  },
});

module.exports = api => {
  const serverUrl = api.cache.using(() => process.env.LANYARD_SERVER_URL);
  const isPhoneBundle = api.caller(caller =>
    PHONE_PLATFORMS.includes(caller?.platform),
  );
  if (
    api.env('production') &&
    isPhoneBundle &&
    !serverUrl?.startsWith('https://')
  ) {
    throw new Error(
      `a release build needs an https:// LANYARD_SERVER_URL; it is ${serverUrl}`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        {include: ['LANYARD_SERVER_URL']},
      ],
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
    overrides: [
      {
        test: filename =>
          filename?.startsWith(SOURCE_DIRECTORY) ||
          /node_modules[/\\]marked[/\\]/.test(filename),
        plugins: [preserveRegExps],
      },
    ],
  };
};
