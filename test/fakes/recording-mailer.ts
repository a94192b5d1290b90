import type { Mail, Mailer } from '../../services/functions/src/dependencies';

export class RecordingMailer implements Mailer {
  readonly mails: Mail[] = [];
  /** While true, sending fails and records nothing. */
  isFailing = false;

  sendMail(mail: Mail): Promise<void> {
    if (this.isFailing) return Promise.reject(new Error('The mailer is set to fail'));
    this.mails.push(mail);
    return Promise.resolve();
  }

  getLatestCode(): string {
    const code = this.mails.at(-1)?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`No sign-in code in the last of ${this.mails.length} mails`);
    return code;
  }
}
