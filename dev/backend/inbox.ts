import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import getPort from 'get-port';
import PostalMime, { type Attachment } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { InboxMessage } from '../demo/inboxClient';

const HOST = '127.0.0.1';

interface Inbox {
  smtpUrl: string;
  /** Answers any request with the received messages as JSON, newest first. */
  inboxUrl: string;
  stopInbox(): void;
}

/** Resolves cid: URLs, as a mail client does. */
function embedAttachments(html: string, attachments: Attachment[]): string {
  return html.replace(/cid:([^"]+)/g, (url, id) => {
    const file = attachments.find(({ contentId }) => contentId === `<${id}>`);
    return file ? `data:${file.mimeType};base64,${file.content}` : url;
  });
}

export async function startInbox(): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const {
        subject = '',
        text = '',
        html = '',
        attachments,
      } = await PostalMime.parse(await buffer(stream), {
        attachmentEncoding: 'base64',
      });
      messages.unshift({
        id: randomUUID(),
        to: session.envelope.rcptTo[0]?.address ?? '',
        subject,
        text,
        html: embedAttachments(html, attachments),
      });
      callback();
    },
  });
  const httpServer = createServer((_request, response) =>
    response
      .setHeader('Content-Type', 'application/json')
      .end(JSON.stringify(messages)),
  );

  const [smtpPort, httpPort] = [await getPort(), await getPort()];
  smtpServer.listen(smtpPort, HOST);
  httpServer.listen(httpPort, HOST);
  return {
    smtpUrl: `smtp://${HOST}:${smtpPort}`,
    inboxUrl: `http://${HOST}:${httpPort}`,
    stopInbox() {
      smtpServer.close();
      httpServer.close();
    },
  };
}
