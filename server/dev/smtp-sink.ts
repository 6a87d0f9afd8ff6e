import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback, LOOPBACK_HOST } from './loopback-server.js';

interface ReceivedMail {
  recipients: string[];
  subject: string;
  code: string | undefined;
}

/** A local SMTP server that keeps what it receives and relays nothing. */
export class SmtpSink {
  readonly mails: ReceivedMail[] = [];
  isRefusing = false;
  private readonly server: SMTPServer;

  constructor(onMail?: (mail: ReceivedMail) => void) {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onMailFrom: (_address, _session, callback) =>
        callback(
          this.isRefusing ? new Error('The sink is refusing mail.') : null,
        ),
      onData: (stream, { envelope }, callback) => {
        simpleParser(stream).then(({ subject = '', text }) => {
          const mail = {
            recipients: envelope.rcptTo.map(({ address }) => address),
            subject,
            code: text?.match(/\d{6}/)?.[0],
          };
          this.mails.push(mail);
          onMail?.(mail);
          callback();
        }, callback);
      },
    });
  }

  /** Returns the value for `SMTP_URL`. */
  async listen(): Promise<string> {
    return `smtp://${LOOPBACK_HOST}:${await listenOnLoopback(
      this.server.server,
    )}`;
  }

  findLastMail(email: string): ReceivedMail | undefined {
    return this.mails.findLast(mail =>
      mail.recipients.includes(email.trim().toLowerCase()),
    );
  }

  close(): void {
    this.server.close();
  }
}
