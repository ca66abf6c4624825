import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { renderToStaticMarkup } from 'react-dom/server';
import { SMTPServer } from 'smtp-server';

interface Mail {
  to: string;
  subject?: string;
  text: string;
}

const Inbox = ({ mails }: { mails: Mail[] }) => (
  <html lang="en">
    <head>
      <title>Tonequilt mailbox</title>
      <meta httpEquiv="refresh" content="5" />
      <meta name="color-scheme" content="dark light" />
      <style>
        {'body { font-family: system-ui; max-width: 44rem; margin: auto }'}
      </style>
    </head>
    <body>
      <h1>Mailbox</h1>
      {mails.length === 0 && <p>No mail yet.</p>}
      {mails.map(({ to, subject, text }, index) => (
        <article key={index}>
          <hr />
          <h2>{subject}</h2>
          <p>To {to}</p>
          {text.split('\n\n').map(part => (
            <p key={part}>
              {/^https?:/.test(part) ? <a href={part}>{part}</a> : part}
            </p>
          ))}
        </article>
      ))}
    </body>
  </html>
);

/** An SMTP server that delivers nothing, and pages that show what it was sent, newest first. */
export function createMailbox() {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        mails.unshift(
          ...envelope.rcptTo.map(({ address }) => ({
            to: address,
            subject,
            text,
          })),
        );
        done();
      }, done);
    },
  });
  const routes = Router()
    .get('/', (_, response) => {
      response.send(
        `<!doctype html>${renderToStaticMarkup(<Inbox mails={mails} />)}`,
      );
    })
    .get('/mail/:to', ({ params }, response) => {
      response.json(mails.filter(({ to }) => to === params.to));
    });
  return { smtp, routes };
}
