import { once } from 'node:events';

import { noop } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** At `acknowledgement` the listener has the whole message. At `content` it has not kept it yet. */
type Step = 'greeting' | 'recipient' | 'content' | 'acknowledgement';

/** A real SMTP server on a loopback port. `messages` holds the parsed mail that it accepts. */
export async function startSmtpListener({ port = 0, ...serverOptions } = {}) {
  const messages = [];
  const stepHandlers = new Map();

  function runStep(step: Step, proceed, refuse = proceed) {
    const handleStep = stepHandlers.get(step) ?? (() => proceed());
    handleStep({ proceed, refuse });
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, respond) => runStep('greeting', respond),
    onRcptTo: (_address, _session, respond) => runStep('recipient', respond),
    async onData(stream, { envelope }, respond) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const message = { ...(await simpleParser(stream)), recipients };
      function keepMessage() {
        messages.push(message);
        runStep('acknowledgement', respond);
      }
      runStep('content', keepMessage, respond);
    },
    ...serverOptions,
  });
  // A client that is killed resets its connection.
  const listener = smtpServer.on('error', noop).listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: listener.address().port,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    listMessagesTo: (address) => messages.filter(({ recipients }) => recipients.includes(address)),
    /** Resolves, when a client reaches `step`, with the function that lets it go on. */
    pauseAt: (step: Step) =>
      new Promise<() => void>((resolve) =>
        stepHandlers.set(step, ({ proceed }) => resolve(proceed)),
      ),
    refuseAt(step: Step, responseCode, text) {
      stepHandlers.set(step, ({ refuse }) =>
        refuse(Object.assign(new Error(text), { responseCode })),
      );
    },
    clearFaults: () => stepHandlers.clear(),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
