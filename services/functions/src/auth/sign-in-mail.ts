import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tendril/domain/sign-in';

import type { Mail } from '../dependencies';

const INSTRUCTION = `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`;
const FOOTNOTE =
  'Didn’t ask for a code? You can ignore this e-mail. Nobody can sign in without it, and we will never ask you to share it.';

// Mail clients need tables and inline styles. Nothing remote is loaded, so opening is not tracked.
function buildHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Your Tendril sign-in code</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #121814 !important; }
      .card { background: #1c241f !important; color: #eef2ec !important; }
      .code { background: #263a2e !important; }
      .accent { color: #a5d6b4 !important; }
      .muted { color: #aab5ac !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;padding:32px 16px;background:#f7f3ea;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;text-align:center">
    <tr><td class="accent" style="padding-bottom:20px;font:600 26px Georgia,serif;color:#2f6b4c">Tendril</td></tr>
    <tr><td class="card" style="padding:32px 20px;border-radius:24px;background:#ffffff;color:#1f2a23">
      <h1 style="margin:0;font:400 24px/32px Georgia,serif">Here’s your sign-in code</h1>
      <p class="code accent" style="margin:24px 0;padding:18px 0 18px 8px;border-radius:16px;background:#e4efe4;font-size:36px;font-weight:700;letter-spacing:8px;color:#2f6b4c">${code}</p>
      <p style="margin:0;font-size:16px;line-height:24px">${INSTRUCTION}</p>
    </td></tr>
    <tr><td class="muted" style="padding:20px 16px 0;font-size:13px;line-height:20px;color:#5a665e">${FOOTNOTE}</td></tr>
  </table>
</body>
</html>`;
}

export function buildSignInMail(address: string, code: string): Mail {
  return {
    address,
    subject: `${code} is your Tendril code`,
    text: `Your Tendril sign-in code is ${code}\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: buildHtml(code),
  };
}
