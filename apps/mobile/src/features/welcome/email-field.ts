export const EMAIL_FIELD = {
  name: 'email',
  label: 'E-mail',
  icon: 'mail',
  placeholder: 'Digite seu e-mail',
  keyboardType: 'email-address',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoFocus: true,
} as const;
