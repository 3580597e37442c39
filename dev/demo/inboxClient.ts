export interface InboxMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
  html: string;
}

export async function fetchMessages(inboxUrl: string): Promise<InboxMessage[]> {
  return (await fetch(inboxUrl)).json();
}

export async function fetchLatestMessage(
  inboxUrl: string,
  email: string,
): Promise<InboxMessage> {
  const message = (await fetchMessages(inboxUrl)).find(
    ({ to }) => to === email,
  );
  if (!message) {
    throw new Error(`inbox has no message to ${email}`);
  }
  return message;
}

export function findLink(message: InboxMessage): string | undefined {
  return message.text.match(/http\S+token=\S+/)?.[0];
}

export function getLinkToken(message: InboxMessage): string {
  return findLink(message)?.split('token=')[1] ?? '';
}
