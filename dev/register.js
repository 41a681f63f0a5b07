// Lets Node run the project's ES modules: `node -r ./dev/register.js <script>`.
require('@babel/register')({
  ...require('./nodeBabelOptions'),
  // Keeps `import()` native, for packages that cannot be required.
  caller: {name: 'register', supportsDynamicImport: true},
});
