const PHONE_PLATFORMS = ['android', 'ios'];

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
  };
};
