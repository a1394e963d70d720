import { readFileSync } from 'node:fs';
import { eventually } from './backend';

/** The newest code that a local stack has sent to this address. */
export const codeSentTo = (email, { mailUrl, logFile }) =>
  eventually(async () => {
    const mail = mailUrl
      ? await (await fetch(`${mailUrl}/view/latest.txt?query=to:${email}`)).text()
      : readFileSync(logFile, 'utf8').split(email).slice(1).at(-1);
    return /(?<![\w#=-])\d{6}(?![\w-])/.exec(mail)[0];
  });
