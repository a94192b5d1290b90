import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tendril/domain/sign-in';

import type { Mail } from '../dependencies';

const INSTRUCTION = `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`;
const FOOTNOTE =
  'Didn’t ask for a code? You can ignore this email. We will never ask you to share a code.';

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
      .page { background: #17111A !important; }
      .card { background: #221A26 !important; border-color: #8E7A97 !important; color: #F4ECF6 !important; }
      .brand { color: #D7A6E6 !important; }
      .footnote { color: #CDBBD4 !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;padding:32px 16px;background:#FBF8FC;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;text-align:center">
    <tr><td class="brand" style="padding-bottom:20px;font-size:26px;font-weight:800;letter-spacing:-0.5px;color:#6A2F7A">Tendril</td></tr>
    <tr><td class="card" style="padding:32px 20px;border:2px solid #2B1433;border-radius:24px;background:#FFFFFF;color:#2B1433">
      <h1 style="margin:0;font-size:20px;line-height:28px">Here’s your sign-in code</h1>
      <p style="margin:20px 0;padding:18px 0 18px 8px;border-radius:16px;background:#E5F263;font-size:36px;font-weight:700;letter-spacing:8px;color:#2B1433">${code}</p>
      <p style="margin:0;font-size:16px;line-height:24px">${INSTRUCTION}</p>
    </td></tr>
    <tr><td class="footnote" style="padding:20px 16px 0;font-size:13px;line-height:20px;color:#5C5363">${FOOTNOTE}</td></tr>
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
