import { html } from './html.js';

export const INVALID_EMAIL_TEXT = 'Enter an e-mail address like name@example.com.';

export function renderAlert(content) {
  return content && html`<p class="alert" role="alert">${content}</p>`;
}

/** `renderControl` receives the attributes that tie the control to its label and error. */
export function renderField({ name, label, error, renderControl }) {
  const errorId = `${name}-error`;
  const errorAttributes =
    error && html`aria-invalid="true" aria-describedby="${errorId}" autofocus`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${renderControl(html`id="${name}" name="${name}" required ${errorAttributes}`)}
    ${error && html`<p class="field-error" id="${errorId}">${error}</p>`}
  </div>`;
}

export function renderEmailField({ label, value, error }) {
  return renderField({
    name: 'email',
    label,
    error,
    // type="email" would refuse a pasted address with an invisible direction mark.
    renderControl: (attributes) =>
      html`<input
        ${attributes}
        value="${value}"
        inputmode="email"
        autocomplete="email"
        autocapitalize="none"
        spellcheck="false"
      />`,
  });
}
