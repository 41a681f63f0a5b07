import {once} from 'node:events';

import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** An SMTP server on loopback that keeps every message in memory. */
export const startMailSink = async () => {
  const messages = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, session, callback) =>
      simpleParser(stream).then(({subject, text}) => {
        const [code] = /\d{6}/.exec(text);
        messages.push({
          to: session.envelope.rcptTo[0].address,
          subject,
          text,
          code,
        });
        callback();
      }, callback),
  });
  // A killed server resets its pooled connections.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    getLatestCode: email =>
      messages.findLast(({to}) => to === email.trim().toLowerCase())?.code,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
};
