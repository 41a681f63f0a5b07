import {createTextStream} from '../../src/native/textStream';
import {createFakeTextStream} from '../fakes/textStream';

/** A browser has the phone's XMLHttpRequest API, so only the internet switch is fake. */
export const createBrowserTextStream = network =>
  createFakeTextStream({network, textStream: createTextStream()});
