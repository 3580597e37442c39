import { ApiError } from '../http/errors.js';
import type { Services } from '../services.js';
import { renderHtml, renderText, type TemplateContent } from './template.js';

/** Sends `content` with its heading as the subject. */
export async function deliverMail(
  { mailer, logger }: Services,
  to: string,
  content: TemplateContent,
): Promise<void> {
  try {
    await mailer.sendMail({
      to,
      subject: content.heading,
      text: renderText(content),
      html: renderHtml(content),
    });
  } catch (error) {
    // The error's message can quote the recipient's address.
    const { code, command, responseCode } = error as Record<string, unknown>;
    logger.error({ code, command, responseCode }, 'mail delivery failed');
    throw new ApiError(
      'mail_unavailable',
      'the SMTP server did not accept the message',
    );
  }
}
