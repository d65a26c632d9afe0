import escapeHtml from 'escape-html';

import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MIN } from './email-codes';
import { renderLayout } from './page-layout';

type FormState = { email?: string; code?: string; isResent?: boolean; errorMessage?: string };

type Field = {
  name: string;
  label: string;
  value: string;
  attributes: string;
  errorMessage?: string;
};

function renderField({ name, label, value, attributes, errorMessage }: Field): string {
  const description = errorMessage
    ? 'aria-invalid="true" aria-describedby="error"'
    : 'aria-describedby="instructions"';
  return `
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${escapeHtml(value)}" ${attributes} ${description} required autofocus>
    ${errorMessage ? `<p id="error" role="alert">${escapeHtml(errorMessage)}</p>` : ''}`;
}

export function renderEmailPage({ email = '', errorMessage }: FormState): string {
  const emailField = renderField({
    name: 'email',
    label: 'E-mail',
    value: email,
    attributes:
      'type="email" autocomplete="email" autocapitalize="none" spellcheck="false" maxlength="254" placeholder="name@example.com"',
    errorMessage,
  });
  return renderLayout(`
    <h1>Fernday</h1>
    <p id="instructions">Back up your tasks and keep them in step on all your devices.</p>
    <form method="post" novalidate>
      ${emailField}
      <button name="intent" value="send-code" class="primary">Send code</button>
      <button name="intent" value="enter-code">I already have a code</button>
    </form>
    <p class="note">There is no password. If you are new here, your first code creates your account.</p>`);
}

export function renderCodePage({
  email = '',
  code = '',
  isResent,
  errorMessage,
}: FormState): string {
  const codeField = renderField({
    name: 'code',
    label: 'Code',
    value: code,
    attributes: 'inputmode="numeric" autocomplete="one-time-code" maxlength="20"',
    errorMessage,
  });
  return renderLayout(`
    <h1>${isResent ? 'New code sent' : 'Check your inbox'}</h1>
    <p id="instructions">
      Enter the ${EMAIL_CODE_LENGTH}-digit code sent to <strong>${escapeHtml(email)}</strong>.
      It works for ${EMAIL_CODE_LIFETIME_MIN} minutes.
    </p>
    <form method="post" novalidate>
      <input type="hidden" name="email" value="${escapeHtml(email)}">
      ${codeField}
      <button name="intent" value="verify-code" class="primary">Sign in</button>
      <button name="intent" value="resend-code">Send a new code</button>
      <button name="intent" value="change-email">Use a different address</button>
    </form>`);
}

export function renderInvalidLinkPage(): string {
  return renderLayout(`
    <h1>This link does not work</h1>
    <p>Close this page, then choose Sign in from Settings in Fernday.</p>`);
}
