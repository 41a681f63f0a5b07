/** Something that the README lists under "Prerequisites" is missing. */
export class PrerequisiteError extends Error {}

/** Runs a script's main function. A missing prerequisite prints one line, with no stack. */
export const runScript = main =>
  main().catch(error => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exit(1);
  });
