import {text as readText} from 'node:stream/consumers';

import {createFakeTextStream} from '../fakes/textStream';

export const createNodeTextStream = network => {
  const createAdapter = onText => async config => {
    try {
      const response = await network.httpAdapter({
        ...config,
        timeout: 0,
        responseType: 'stream',
      });
      for await (const text of response.data.setEncoding('utf8')) {
        onText(text);
      }
      return {...response, data: ''};
    } catch (error) {
      if (error.response) {
        error.response.data = await readText(error.response.data);
      }
      throw error;
    }
  };
  return createFakeTextStream({network, textStream: {createAdapter}});
};
