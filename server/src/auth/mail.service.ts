import { Inject, Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';

import { EXTERNAL_REQUEST_TIMEOUT_MS } from '../config/external-services.js';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';

export interface MailContent {
  senderName: string;
  subject: string;
  text: string;
}

@Injectable()
export class MailService {
  private readonly transporter: Transporter;

  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {
    this.transporter = createTransport({
      url: config.SMTP_URL,
      dnsTimeout: EXTERNAL_REQUEST_TIMEOUT_MS,
      connectionTimeout: EXTERNAL_REQUEST_TIMEOUT_MS,
      greetingTimeout: EXTERNAL_REQUEST_TIMEOUT_MS,
      socketTimeout: EXTERNAL_REQUEST_TIMEOUT_MS,
    });
  }

  async sendMail(
    address: string,
    { senderName, subject, text }: MailContent,
  ): Promise<void> {
    await this.transporter.sendMail({
      from: { name: senderName, address: this.config.MAIL_FROM },
      to: { name: '', address },
      subject,
      text,
    });
  }
}
