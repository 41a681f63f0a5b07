import {
  attachPhoto,
  interceptQuestion,
  openAssistant,
  sendQuestion,
} from '../support/assistantSteps';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

const MARKDOWN_ANSWER = `## Two days on the ridge

1. **Layers**: a shell and a *warm* jacket
2. Water, about \`2 l\` a day
   - Refill at the hut

| Day | Distance |
|---|---|
| Saturday | 14 km |
| Sunday | 9 km |

> Turn back if you hear thunder.

\`\`\`
hours = km / 4 + ascent / 400
\`\`\`

Check the [forecast](https://example.com/alps) first.`;

test('assistant chat', async ({openPhone, backend}) => {
  const sam = await openAssistant(openPhone);
  await captureScreen(sam, 'assistant-empty', {isMain: true});
  await attachPhoto(sam, 'Ask about a photo');
  await captureScreen(sam, 'assistant-draft');
  const request = await interceptQuestion(sam, backend, 'What is this?');
  await captureScreen(sam, 'assistant-thinking');
  request.sendText('A mountain ridge near sunset. The pink light');
  await captureScreen(sam, 'assistant-streaming');
  request.sendText(' on the peaks is called **alpenglow**.');
  request.sendDone();
  await sam.getButton('Copy answer').waitFor();
  await captureScreen(sam, 'assistant-answer');
  await sam.press('View photo');
  await captureScreen(sam, 'assistant-photo');
});

test('assistant Markdown and menu', async ({openPhone, backend}) => {
  const sam = await openAssistant(openPhone);
  const request = await interceptQuestion(sam, backend, 'What should I pack?');
  request.sendText(MARKDOWN_ANSWER);
  request.sendDone();
  await sam.getButton('Copy answer').waitFor();
  await captureScreen(sam, 'assistant-markdown', {isMain: true});
  await sam.press('More options');
  await captureScreen(sam, 'assistant-menu');
  await sam.press('Clear history');
  await sam.getButton('Clear').waitFor();
  await captureScreen(sam, 'assistant-clear');
});

test('assistant failures', async ({openPhone, backend}) => {
  const sam = await openAssistant(openPhone);
  for (const [name, question, status, message] of [
    ['busy', 'Only the five highest', 503, 'Loading model'],
    ['too-long', 'Sum up the whole guidebook', 400, 'exceeds the context size'],
    ['failed', 'Which one is open in May?', 500, 'out of memory'],
  ]) {
    (await interceptQuestion(sam, backend, question)).sendError(
      status,
      message,
    );
    await sam.page.getByRole('alert').waitFor();
    await captureScreen(sam, `assistant-${name}`);
  }

  await sam.page.route(`${backend.url}/assistant`, route =>
    route.fulfill({
      status: 501,
      json: {code: 'assistant_not_configured', message: ''},
    }),
  );
  await sam.press('Try again');
  await sam.getText("isn't set up").waitFor();
  await captureScreen(sam, 'assistant-not-configured');
  await sam.page.unrouteAll();

  const request = await interceptQuestion(
    sam,
    backend,
    'Name every alpine hut',
  );
  request.sendText('There are more than a thousand. Starting in the west');
  await sam.getText('in the west').waitFor();
  await sam.press('Stop');
  await captureScreen(sam, 'assistant-stopped');

  await sam.setOnline(false);
  await sendQuestion(sam, 'Will it rain tomorrow?');
  await captureScreen(sam, 'assistant-offline');
  await sam.getField('Question').fill('A very long question. '.repeat(190));
  await captureScreen(sam, 'assistant-over-limit');
});
