const CODE_TEXTS = {
  reset: {
    subject: 'Reset your Stowreel password',
    instruction: 'Enter this code in Stowreel to choose a new password:',
  },
  deletion: {
    subject: 'Confirm deleting your Stowreel account',
    instruction: 'Enter this code on the deletion page to delete your account for good:',
  },
};

export function buildCodeMessage({ email, purpose, code, lifetimeMinutes }) {
  const { subject, instruction } = CODE_TEXTS[purpose];
  const paragraphs = [
    instruction,
    code,
    `It works once, for ${lifetimeMinutes} minutes. Don't share it with anyone.`,
    "If you didn't ask for it, ignore this message and nothing will change.",
  ];
  return { to: { address: email }, subject, text: paragraphs.join('\n\n') };
}

/** The validated address is the only input that reaches a header. */
export function buildSupportMessage({ supportEmail, email, message }) {
  return {
    to: supportEmail,
    replyTo: { address: email },
    subject: `Stowreel support request from ${email}`,
    text: message,
  };
}
