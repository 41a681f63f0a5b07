import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';

import express from 'express';

const WORD_DELAY_MS = 15;

/** Returns the bytes of each image in the messages of a chat-completions request. */
export const listImages = messages =>
  messages
    .flatMap(({content}) => content)
    .filter(part => part.type === 'image_url')
    .map(part => Buffer.from(part.image_url.url.split(',')[1], 'base64'));

const composeAnswer = ({messages}) => {
  const [image] = listImages(messages);
  const questionCount = messages.filter(({role}) => role === 'user').length;
  return [
    "I'm a **fake model** for development, so I can't really answer. I received:",
    '',
    `- ${questionCount} ${questionCount === 1 ? 'question' : 'questions'}`,
    `- ${image ? `An image of ${image.length} bytes` : 'No image'}`,
    '',
    'Set `ASSISTANT_URL` and `ASSISTANT_MODEL` to use a real model.',
  ].join('\n');
};

const createModelRequest = (body, response) => {
  const sendChoice = choice => {
    if (!response.headersSent) {
      response.type('text/event-stream');
    }
    const chunk = {
      object: 'chat.completion.chunk',
      choices: [{index: 0, ...choice}],
    };
    response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  };
  return {
    body,
    isClosed: () => response.closed,
    sendText: content => sendChoice({delta: {content}, finish_reason: null}),
    sendDone: (finishReason = 'stop') => {
      sendChoice({delta: {}, finish_reason: finishReason});
      response.end('data: [DONE]\n\n');
    },
    sendError: (status, message) =>
      response.status(status).json({error: {code: status, message}}),
  };
};

const streamFakeAnswer = async request => {
  for (const word of composeAnswer(request.body).split(/(?<= )/)) {
    request.sendText(word);
    await sleep(WORD_DELAY_MS);
  }
  request.sendDone();
};

/** A chat-completions server on loopback. Its answers say that it is a fake, and what it received. */
export const startFakeModel = async () => {
  const requestBodies = [];
  const interceptors = [];
  const app = express().post(
    '/v1/chat/completions',
    express.json({limit: '8mb'}),
    ({body}, response) => {
      requestBodies.push(body);
      const handleRequest = interceptors.shift() ?? streamFakeAnswer;
      return handleRequest(createModelRequest(body, response));
    },
  );
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    /** The variables that point the server at this model. */
    environment: {
      ASSISTANT_URL: `http://127.0.0.1:${server.address().port}/v1`,
      ASSISTANT_MODEL: 'fake',
    },
    requestBodies,
    /** Resolves with the next request, which the caller then answers. */
    interceptRequest: () => new Promise(resolve => interceptors.push(resolve)),
    stop: () => server.close().closeAllConnections(),
  };
};
