import { moduleRequestFormSchema } from '../src';

function isValidContact(contactInfo) {
  return moduleRequestFormSchema.safeParse({ moduleIds: ['billing'], contactInfo }).success;
}

it.each(['', 'dispatch@example.com', '+1 (555) 010-0199', '555.010.0199 ext. 12'])(
  'accepts the contact %j',
  text => {
    expect(isValidContact(text)).toBe(true);
  },
);

it.each(['dispatch@', '555', 'call me'])('refuses the contact %j', text => {
  expect(isValidContact(text)).toBe(false);
});

it.each([
  ['direction marks', '\u202A+1 (555) 010-0199\u202C\u200E', '+1 (555) 010-0199'],
  ['non-breaking spaces', '555\u00A0010\u202F0199', '555 010 0199'],
  ['Unicode dashes', '1\u2212555\u2011010\u20130199', '1-555-010-0199'],
  ['full-width characters', '\uFF0B\uFF11 555 010 0199', '+1 555 010 0199'],
  ['a tel: scheme', '\u2066tel:+1%20555-010-0199;ext=12\u2069\n', '+1 555-010-0199;ext=12'],
  ['a mailto: scheme', 'mailto:dispatch@example.com', 'dispatch@example.com'],
])('normalizes a pasted contact with %s', (_, contactInfo, expectedContact) => {
  const values = moduleRequestFormSchema.parse({ moduleIds: ['billing'], contactInfo });

  expect(values.contactInfo).toBe(expectedContact);
});
