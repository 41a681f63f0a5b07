/** Signs `client` in with the code that the server emails to `mailSink`. */
export const signInWithEmailedCode = async ({
  client,
  mailSink,
  email,
  displayName,
}) => {
  const challengeId = await client.requestCode(email);
  const {verification} = await client.verifyCode({
    challengeId,
    code: await mailSink.getLatestCode(email),
  });
  await client.signIn({verification, displayName});
};
