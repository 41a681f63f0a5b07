// Fails a test, or its file, that logs an error or a warning. A test that expects one spies on `console`.
import {format} from 'node:util';

const messages = [];

for (const level of ['error', 'warn']) {
  console[level] = (...values) =>
    messages.push(`console.${level}: ${format(...values)}`);
}

const assertNoMessages = () => {
  if (messages.length > 0) {
    throw new Error(messages.splice(0).join('\n'));
  }
};

afterEach(assertNoMessages);
afterAll(assertNoMessages);
